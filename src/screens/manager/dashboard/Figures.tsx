import type { ReactElement } from 'react';
import type { Focus } from '../../../../domain/board/filter';
import type { DashboardReply } from '../../../../domain/figures/dashboard';
import { mineTime } from '../../../../domain/mineTime';
import { AppText } from '../../../components/AppText';
import { Grid } from '../../../components/layout/Grid';
import { useMine } from '../../../hooks/useMine';
import { DelayPareto } from './DelayPareto';
import { KPIS } from './kpis';
import { KpiTile } from './KpiTile';
import { PlanAttainment } from './PlanAttainment';
import { ShiftCharts } from './ShiftCharts';
import { StageTimes } from './StageTimes';

interface FiguresProps {
  reply: DashboardReply;
  onOpenBoard: (focus: Focus) => void;
}

export function Figures({ reply, onOpenBoard }: FiguresProps): ReactElement {
  const mine = useMine();
  return (
    <>
      <Grid narrowest={155}>
        {KPIS.map((kpi) => (
          <KpiTile key={kpi.focus} kpi={kpi} reply={reply} onPress={() => onOpenBoard(kpi.focus)} />
        ))}
      </Grid>
      <ShiftCharts shifts={reply.shifts} ended={reply.shiftsEnded} />
      <Grid narrowest={340}>
        <DelayPareto pareto={reply.pareto} />
        <StageTimes stages={reply.stages} />
        <PlanAttainment attainment={reply.attainment} />
      </Grid>
      <AppText variant="small" soft center>
        Figures as of {mineTime(mine, reply.asOf)}. Work done without signal joins them when it syncs.
      </AppText>
    </>
  );
}
