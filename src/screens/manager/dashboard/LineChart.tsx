import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import type { ShiftKpis } from '../../../../domain/figures/dashboard';
import { formatNumber } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { lettering, useTextScale, useAppTheme } from '../../../theme/theme';
import type { Kpi } from './kpis';
import { areaPath, axisTop, bandPath, dotsPath, linePath, runsOf, type Scale } from './plot';
import { shortDate } from './ranges';

interface LineChartProps {
  kpi: Kpi;
  shifts: readonly ShiftKpis[];
  ended: number;
  /** The index of the shift that is spelt out. */
  marked: number;
  withYear: boolean;
  onMark: (shiftId: string | undefined) => void;
}

interface Drawing extends Scale {
  ticks: number[];
  binSize: number;
  paths: Record<'band' | 'plan' | 'line' | 'soFar' | 'dots', string>;
}

const PLOT_HEIGHT = 96;
const SIDE = 8;
/** Points closer together than this would blur into a block. */
const POINT_SPACING = 4;
const DOT_SPACING = 12;

function draw(kpi: Kpi, shifts: readonly ShiftKpis[], ended: number, width: number, margin: number): Drawing {
  const { field, planField } = kpi;
  const values = shifts.map((shift) => shift[field]);
  const planned = planField ? shifts.map((shift) => shift[planField]) : [];
  const top = kpi.suffix === '%' ? 100 : axisTop(values.concat(planned));
  const span = Math.max(width - 2 * SIDE, PLOT_HEIGHT);
  const scale: Scale = {
    x: (index) => SIDE + span * (shifts.length > 1 ? index / (shifts.length - 1) : 0.5),
    y: (value) => margin + PLOT_HEIGHT * (1 - value / top),
  };
  const binSize = Math.ceil((shifts.length * POINT_SPACING) / span);
  const runs = runsOf(values.slice(0, ended), binSize);
  // A shift under way is drawn apart, so that its half-made total does not read as a collapse.
  const tail = runsOf(
    values.map((value, index) => (index >= ended - 1 && ended < values.length ? value : null)),
    1,
  );
  const paths = {
    band: binSize > 1 ? bandPath(runs, scale) : areaPath(runs, scale),
    plan: linePath(runsOf(planned, binSize), scale),
    line: linePath(runs, scale),
    soFar: linePath(tail, scale),
    dots: shifts.length * DOT_SPACING <= span ? dotsPath([...runs, ...tail], scale) : '',
  };
  return { ...scale, ticks: [top, top / 2, 0], binSize, paths };
}

export function LineChart({ kpi, shifts, ended, marked, withYear, onMark }: LineChartProps): ReactElement {
  const { color, tone } = useAppTheme();
  const textScale = useTextScale();
  const [width, setWidth] = useState(0);
  // Half a line of text, so that the outer rules run through the middle of their labels.
  const margin = (lettering.small.lineHeight * textScale) / 2;
  const height = PLOT_HEIGHT + 2 * margin;
  const { x, y, ticks, binSize, paths } = useMemo(
    () => draw(kpi, shifts, ended, width, margin),
    [kpi, shifts, ended, width, margin],
  );

  const ink = tone[kpi.tone].solid;
  const value = shifts[marked]?.[kpi.field] ?? null;
  const shiftAtShare = (share: number): ShiftKpis | undefined =>
    shifts[Math.round(Math.min(1, Math.max(0, share)) * (shifts.length - 1))];
  const markAt = (left: number): void => onMark(shiftAtShare((left - SIDE) / (width - 2 * SIDE))?.shiftId);
  const roomForMiddle = shifts.length > 4 && width > (withYear ? 300 : 190) * textScale;
  const dated = shifts.length === 1 ? [0.5] : roomForMiddle ? [0, 0.5, 1] : [0, 1];

  return (
    <VStack gap={4}>
      <HStack gap={4} align="flex-start">
        <View style={[styles.valueAxis, { height }]}>
          {ticks.map((tick) => (
            <AppText key={tick} variant="small" soft>
              {formatNumber(tick) + kpi.suffix}
            </AppText>
          ))}
        </View>
        <VStack gap={0} grow>
          <View
            role="img"
            aria-label={`Line chart of ${kpi.title.toLowerCase()}`}
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onPointerMove={({ nativeEvent }) => markAt(nativeEvent.offsetX)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) => markAt(nativeEvent.locationX)}
          >
            <View aria-hidden style={styles.drawing}>
              <Svg width={width} height={height}>
                {ticks.map((tick) => (
                  <Line
                    key={tick}
                    x2={width}
                    y1={y(tick)}
                    y2={y(tick)}
                    stroke={tick ? color.rule : color.outline}
                  />
                ))}
                <Line x1={x(marked)} x2={x(marked)} y1={margin} y2={y(0)} stroke={color.outline} />
                <Path d={paths.band} fill={ink} fillOpacity={binSize > 1 ? 0.2 : 0.1} />
                <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                  <Path d={paths.plan} stroke={color.inkSoft} strokeWidth={1.5} strokeDasharray="3 4" />
                  <Path d={paths.line} stroke={ink} strokeWidth={2} />
                  <Path d={paths.soFar} stroke={ink} strokeWidth={2} strokeOpacity={0.25} />
                  <Path d={paths.dots} stroke={ink} strokeWidth={6} />
                </G>
                {value !== null && (
                  <Circle
                    cx={x(marked)}
                    cy={y(value)}
                    r={5}
                    fill={color.surface}
                    stroke={ink}
                    strokeWidth={3}
                  />
                )}
              </Svg>
            </View>
          </View>
          <HStack spread style={dated.length === 1 && styles.centered}>
            {dated.map((share) => {
              const shift = shiftAtShare(share);
              return (
                <AppText key={share} variant="small" soft center>
                  {shift && shortDate(shift.date, withYear)}
                </AppText>
              );
            })}
          </HStack>
        </VStack>
      </HStack>
      {binSize > 1 && (
        <AppText variant="small" soft>
          {`Median of each ${binSize} shifts; shaded from lowest to highest.`}
        </AppText>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  valueAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  centered: { justifyContent: 'center' },
});
