import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DashboardReply } from '../../../../domain/figures/dashboard';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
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
      <HStack>
        <Icon name={kpi.icon} tone={kpi.tone} />
        <VStack grow>
          <AppText variant="smallStrong">{kpi.title}</AppText>
        </VStack>
        <Icon name="chevron-forward" size={14} soft />
      </HStack>
      <VStack gap={4}>
        <HStack wrap align="baseline" style={styles.figure}>
          <AppText variant={useWide() ? 'largeTitle' : 'title'}>{kpi.format(reply.totals)}</AppText>
          {!!aside && <AppText variant="smallStrong">{aside}</AppText>}
        </HStack>
        <AppText variant="small" soft>
          {kpi.explanation}
        </AppText>
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { gap: space[4] }, figure: { rowGap: 0 } });
