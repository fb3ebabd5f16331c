import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { describeUnit } from '../../../../domain/descriptions';
import type { Equipment } from '../../../../domain/records';
import type { Instant } from '../../../../domain/time';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { equipmentIcon } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { UnitCode } from '../../../components/mine/UnitCode';
import { space, themedStyles } from '../../../theme/theme';
import { UnitHistory } from './UnitHistory';
import { UnitStatus } from './UnitStatus';

interface UnitPaneProps {
  unit: Equipment;
  now: Instant;
  /** Left out, the pane is read-only. */
  onSetStatus?: () => void;
  onClose: () => void;
}

/** The open unit, beside the list. */
export function UnitPane({ unit, now, onSetStatus, onClose }: UnitPaneProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="region" aria-label={unit.code} style={styles.pane}>
      <ScrollView contentContainerStyle={styles.content}>
        <HStack gap={12}>
          <IconTile icon={equipmentIcon(unit.kind)} />
          <VStack gap={0} grow>
            <UnitCode code={unit.code} variant="title" />
            <AppText soft>{describeUnit(unit)}</AppText>
          </VStack>
          <IconButton icon="close" label={`Close ${unit.code}`} onPress={onClose} />
        </HStack>
        <UnitStatus unit={unit} now={now} />
        {onSetStatus && <Button icon="create-outline" label="Set status" onPress={onSetStatus} />}
        <UnitHistory unitId={unit.id} now={now} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  pane: {
    width: '40%',
    maxWidth: 420,
    borderLeftWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.surface,
  },
  content: { gap: space[16], padding: space[16] },
}));
