import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Gutter } from '../../../components/Gutter';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { space, useTextScale, useTheme, type Tone } from '../../../theme/theme';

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
  const { solid, tint } = useTheme().tone[tone];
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
          <Row gap={4}>
            <Icon name={icon} tone={tone} />
            <AppText variant="strong" tone={tone}>
              {title}
            </AppText>
          </Row>
          {children}
        </ScrollView>
        <Stack gap={4} style={beside && styles.answer}>
          {more > 0 && (
            <AppText variant="smallStrong" tone={tone} center>
              {more} more
            </AppText>
          )}
          <Button size="glove" tone={tone} label="Got it" onPress={onGotIt} />
        </Stack>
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
