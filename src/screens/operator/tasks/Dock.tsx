import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Gutter } from '../../../components/layout/Gutter';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { space, useTextScale, useAppTheme, type Tone } from '../../../theme/theme';

interface DockProps {
  title: string;
  tone: Tone;
  icon: IconName;
  /** How many further messages wait behind this one. */
  more?: number;
  onGotIt: () => unknown;
  children: ReactNode;
}

const MOST_OF_SCREEN = 0.25;
const LARGE_TEXT = 1.4;

/** A message under the list: always in view, and its coming and going moves no button. */
export function Dock({ title, tone, icon, more = 0, onGotIt, children }: DockProps): ReactElement {
  const { solid, tint } = useAppTheme().tone[tone];
  const { height } = useWindowDimensions();
  const beside = useTextScale() < LARGE_TEXT;
  return (
    <View
      role="alert"
      aria-live="assertive"
      style={[styles.dock, { backgroundColor: tint, borderColor: solid }]}
    >
      <Gutter style={[styles.content, beside && styles.row]}>
        <ScrollView tabIndex={0} style={[beside && styles.words, { maxHeight: height * MOST_OF_SCREEN }]}>
          <HStack gap={4}>
            <Icon name={icon} tone={tone} />
            <AppText variant="strong" tone={tone}>
              {title}
            </AppText>
          </HStack>
          {children}
        </ScrollView>
        <VStack gap={4} style={beside && styles.answer}>
          {more > 0 && (
            <AppText variant="smallStrong" tone={tone} center>
              {more} more
            </AppText>
          )}
          <Button size="glove" tone={tone} label="Got it" onPress={onGotIt} />
        </VStack>
      </Gutter>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: 2 },
  content: { gap: space[12], paddingVertical: space[8] },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  answer: { alignSelf: 'flex-end' },
});
