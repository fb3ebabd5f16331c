import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { KeyboardSafe } from '../../../components/KeyboardSafe';
import { Mark } from '../../../components/Mark';
import { Stack } from '../../../components/Stack';
import { DRIVE_GRADIENT, OnBand, radius, space } from '../../../theme/theme';
import { DriveArches } from './DriveArches';

interface PortalProps {
  /** Goes in the card. */
  children: ReactNode;
  below?: ReactNode;
}

/** The way in: the mark, down a dark drive, above one card. */
export function Portal({ children, below }: PortalProps): ReactElement {
  return (
    <LinearGradient role="main" colors={DRIVE_GRADIENT} style={styles.fill}>
      <KeyboardSafe>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <SafeAreaView style={styles.column}>
            <OnBand>
              <Stack gap={4} style={styles.brand}>
                <View style={styles.mark}>
                  <DriveArches />
                  <Mark size={96} />
                </View>
                <AppText role="heading" aria-level={1} variant="display" center>
                  Caplamp
                </AppText>
                <AppText soft center>
                  The whole shift, from the face to the surface
                </AppText>
              </Stack>
            </OnBand>
            <Card style={styles.card}>{children}</Card>
            {below}
          </SafeAreaView>
        </ScrollView>
      </KeyboardSafe>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  column: {
    width: '100%',
    maxWidth: 452,
    gap: space[16],
    paddingHorizontal: space[16],
    paddingVertical: space[32],
  },
  brand: { alignItems: 'center', paddingBottom: space[12] },
  mark: { alignItems: 'center', justifyContent: 'center' },
  card: { gap: space[16], padding: space[20], borderRadius: radius.chip },
});
