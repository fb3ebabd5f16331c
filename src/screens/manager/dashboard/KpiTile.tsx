import type { ReactElement } from 'react';
import type { DashboardReply } from '../../../../domain/figures/dashboard';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useWide } from '../../../theme/theme';
import type { Kpi } from './kpis';

interface KpiTileProps {
  kpi: Kpi;
  reply: DashboardReply;
  onPress: () => void;
}

export function KpiTile({ kpi, reply, onPress }: KpiTileProps): ReactElement {
  const aside = kpi.aside?.(reply);
  return (
    <Card grow onPress={onPress}>
      <Row>
        <IconTile icon={kpi.icon} tone={kpi.tone} size={32} />
        <Stack grow>
          <AppText variant="smallStrong">{kpi.title}</AppText>
        </Stack>
        <Icon name="chevron-forward" size={14} soft />
      </Row>
      <Stack gap={4}>
        <AppText variant={useWide() ? 'display' : 'title'}>{kpi.format(reply.totals)}</AppText>
        {!!aside && <AppText variant="smallStrong">{aside}</AppText>}
        <AppText variant="small" soft>
          {kpi.explanation}
        </AppText>
      </Stack>
    </Card>
  );
}
