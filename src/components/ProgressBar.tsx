import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, signalOf, themedStyles, useAppTheme, type Tone } from '../theme/theme';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  tone?: Tone;
  /** A tick at this share of the bar, from 0 to 1. */
  marker?: number;
  thick?: boolean;
}

function percent(share: number): number {
  return Math.round(Math.min(1, Math.max(0, share)) * 100);
}

export function ProgressBar({
  value,
  max,
  label,
  tone = 'brand',
  marker,
  thick,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = signalOf(useAppTheme(), tone).solid;
  const filled = max > 0 ? percent(value / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      style={[styles.track, thick && styles.thick]}
    >
      <View style={[styles.fill, { width: `${filled}%`, backgroundColor }]} />
      {marker !== undefined && <View style={[styles.marker, { left: `${percent(marker)}%` }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ color }) => ({
  track: { height: 6, borderRadius: radius.control, backgroundColor: color.rule },
  thick: { height: 12 },
  fill: { height: '100%', borderRadius: radius.control },
  marker: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: color.ink },
}));
