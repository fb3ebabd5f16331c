import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { stageAfter } from '../../../domain/cycle';
import { ACTIVITIES, type CycleStage, type PlaceType } from '../../../domain/vocabulary';
import { label } from '../../../domain/words';
import { themedStyles, useAppTheme, useZoomedIn } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { stageIcon } from '../icons';
import { HStack } from '../layout/HStack';
import { VStack } from '../layout/VStack';

interface CycleTrackProps {
  stage: CycleStage;
  placeType: PlaceType;
}

/** The mine cycle as a row of discs: those behind, the stage that the place is in, and those to come. */
export function CycleTrack({ stage, placeType }: CycleTrackProps): ReactElement {
  const styles = useStyles();
  const zoomedIn = useZoomedIn();
  const { solid, onSolid, tint } = useAppTheme().tone.brand;
  const current = ACTIVITIES.findIndex((activity) => activity === stage);
  const next = stage === 'idle' ? stage : stageAfter(stage, placeType);
  const position =
    stage === 'idle'
      ? 'no stage under way'
      : `step ${current + 1} of ${ACTIVITIES.length}${next === stage ? '' : ` · next ${label(next)}`}`;
  return (
    <VStack accessible role="img" aria-label={`Mine cycle: ${label(stage)}, ${position}`} gap={4}>
      <HStack gap={0} wrap={zoomedIn}>
        {ACTIVITIES.map((activity, index) => (
          <Fragment key={activity}>
            {index > 0 && <View style={[styles.link, index <= current && { backgroundColor: solid }]} />}
            {index === current ? (
              <View style={[styles.disc, styles.current, { backgroundColor: solid }]}>
                <Icon name={stageIcon(activity)} color={onSolid} />
              </View>
            ) : (
              <View style={[styles.disc, index < current && { backgroundColor: tint, borderColor: solid }]}>
                <Icon
                  name={stageIcon(activity)}
                  size={14}
                  tone={index < current ? 'brand' : undefined}
                  soft
                />
              </View>
            )}
          </Fragment>
        ))}
      </HStack>
      <AppText variant="small" soft>
        <AppText variant="smallStrong">{label(stage)}</AppText> · {position}
      </AppText>
    </VStack>
  );
}

const useStyles = themedStyles(({ color }) => ({
  link: { flex: 1, height: 2, backgroundColor: color.rule },
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.well,
  },
  current: { width: 36, height: 36, borderWidth: 0 },
}));
