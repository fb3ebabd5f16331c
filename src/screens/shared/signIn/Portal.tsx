import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FormScroll } from '../../../components/layout/FormScroll';
import { KeyboardSafe } from '../../../components/layout/KeyboardSafe';
import { VStack } from '../../../components/layout/VStack';
import { Mark } from '../../../components/Mark';
import { DRIVE_GRADIENT, OnBand, OnPage, radius, space, useWide } from '../../../theme/theme';
import { DriveArches } from './DriveArches';

/** The way in: the mark at the end of a dark drive, and one card for the children. */
export function Portal({ footnote, children }: { footnote?: string; children: ReactNode }): ReactElement {
  const wide = useWide();
  return (
    <LinearGradient role="main" colors={DRIVE_GRADIENT} style={styles.fill}>
      <KeyboardSafe>
        <FormScroll contentContainerStyle={styles.page}>
          <SafeAreaView style={[styles.layout, wide && styles.sideBySide]}>
            <OnBand>
              <VStack gap={4} style={styles.half}>
                <DriveArches farthestRadius={wide ? 240 : 144} />
                <View style={styles.mark}>
                  <Mark size={wide ? 176 : 88} />
                </View>
                <AppText
                  role="heading"
                  aria-level={1}
                  variant="largeTitle"
                  center
                  style={wide && styles.wideName}
                >
                  Caplamp
                </AppText>
                <AppText center>The whole shift, from face to surface</AppText>
              </VStack>
              <VStack gap={16} style={styles.half}>
                <OnPage>
                  <Card style={styles.card}>{children}</Card>
                </OnPage>
                {!!footnote && (
                  <AppText variant="small" soft center>
                    {footnote}
                  </AppText>
                )}
              </VStack>
            </OnBand>
          </SafeAreaView>
        </FormScroll>
      </KeyboardSafe>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  layout: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space[32],
    paddingHorizontal: space[16],
    paddingVertical: space[32],
  },
  sideBySide: { flexDirection: 'row', gap: 120 },
  half: { width: '100%', maxWidth: 420, flexShrink: 1 },
  mark: { alignItems: 'center' },
  wideName: { fontSize: 48, lineHeight: 56 },
  card: { gap: space[16], padding: space[20], borderRadius: radius.chip },
});
