import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DashboardReply } from '../../../../domain/figures/dashboard';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { space, useWide } from '../../../theme/theme';
import type { Kpi } from './kpis';

interface KpiTileProps {
  kpi: Kpi;
  reply: DashboardReply;
  onPress: () => void;
}

export function KpiTile({ kpi, reply, onPress }: KpiTileProps): ReactElement {
  const aside = kpi.aside?.(reply);
  return (
    <Card grow onPress={onPress} style={styles.tile}>
      <Row>
        <Icon name={kpi.icon} tone={kpi.tone} />
        <Stack grow>
          <AppText variant="smallStrong">{kpi.title}</AppText>
        </Stack>
        <Icon name="chevron-forward" size={14} soft />
      </Row>
      <Stack gap={4}>
        <Row wrap align="baseline" style={styles.figure}>
          <AppText variant={useWide() ? 'display' : 'title'}>{kpi.format(reply.totals)}</AppText>
          {!!aside && <AppText variant="smallStrong">{aside}</AppText>}
        </Row>
        <AppText variant="small" soft>
          {kpi.explanation}
        </AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { gap: space[4] }, figure: { rowGap: 0 } });
