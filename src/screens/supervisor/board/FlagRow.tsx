import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Flag, FlagKind } from '../../../../domain/board/flag';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { Tappable } from '../../../components/Tappable';
import type { Navigation } from '../../../navigation/routes';
import { space, useTextScale, useAppTheme, type Tone } from '../../../theme/theme';
import { useBoard } from './BoardContext';
import { Elapsed } from './timeWords';

interface FlagRowProps {
  flag: Flag;
  /** For reading from across a room. */
  large: boolean;
  onOpenPlace: (placeId: string) => void;
  onWaveOff: (key: string) => void;
}

const LOOKS: Record<FlagKind, { icon: IconName; tone: Tone }> = {
  unit_down: { icon: 'build', tone: 'brick' },
  undelivered: { icon: 'cloud-offline', tone: 'brick' },
  unpublished: { icon: 'eye-off', tone: 'ochre' },
  unit_restarted: { icon: 'warning', tone: 'brick' },
  two_people: { icon: 'people', tone: 'ochre' },
  long_pause: { icon: 'pause', tone: 'ochre' },
  no_operator: { icon: 'person-add', tone: 'ochre' },
  absent_operator: { icon: 'person-remove', tone: 'ochre' },
  carried_done: { icon: 'copy', tone: 'ochre' },
  carried_too_much: { icon: 'copy', tone: 'ochre' },
  uncounted_note: { icon: 'document-text', tone: 'ochre' },
  open_report: { icon: 'megaphone', tone: 'ochre' },
  report_left_open: { icon: 'megaphone', tone: 'teal' },
  idle_operator: { icon: 'person', tone: 'teal' },
};

const LONG_WORDS = 64;

export const FlagRow = memo(function FlagRow({
  flag,
  large,
  onOpenPlace,
  onWaveOff,
}: FlagRowProps): ReactElement {
  const { open } = useBoard();
  const navigation = useNavigation<Navigation>();
  const { key, text, detail, since, placeId, remedy, waveOff } = flag;
  const { icon, tone } = LOOKS[flag.kind];
  const urgent = tone === 'brick';
  const { tint } = useAppTheme().tone[tone];

  // The wider the buttons or the longer the words, the sooner the buttons go under them.
  const crowded = (remedy && waveOff) || text.length + (detail?.length ?? 0) > LONG_WORDS;
  const wordsStyle = [styles.words, { flexBasis: (crowded ? 260 : 150) * useTextScale() }];
  const words = (
    <HStack align="flex-start">
      <Icon name={icon} size={22} tone={tone} />
      <VStack gap={0} grow>
        <AppText variant={large ? 'heading' : 'strong'}>{text}</AppText>
        {!!(since ?? detail) && (
          <AppText variant="small" soft numberOfLines={3}>
            {!!since && (
              <AppText variant="smallStrong" tone={tone}>
                <Elapsed since={since} />
              </AppText>
            )}
            {since && detail ? ` · ${detail}` : detail}
          </AppText>
        )}
      </VStack>
    </HStack>
  );

  return (
    <HStack role="group" aria-label={text} wrap style={[styles.row, urgent && { backgroundColor: tint }]}>
      {placeId ? (
        <Tappable onPress={() => onOpenPlace(placeId)} style={wordsStyle}>
          {words}
        </Tappable>
      ) : (
        <View style={wordsStyle}>{words}</View>
      )}
      <HStack wrap gap={4}>
        {!!waveOff && (
          <Button
            kind={remedy ? 'plain' : 'outline'}
            tone={remedy ? 'neutral' : tone}
            label={waveOff}
            onPress={() => onWaveOff(key)}
          />
        )}
        {remedy && (
          <Button
            kind={urgent ? 'solid' : 'outline'}
            tone={urgent ? tone : 'brand'}
            label={remedy.label}
            onPress={() =>
              remedy.action === 'plan'
                ? navigation.navigate('Plan', { shiftId: remedy.shiftId })
                : open(remedy)
            }
          />
        )}
      </HStack>
    </HStack>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', padding: space[12] },
  words: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
});
