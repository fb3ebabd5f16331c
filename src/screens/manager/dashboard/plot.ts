type Value = number | null;

/** Where a shift's index and a value fall in the drawing. */
export interface Scale {
  x: (index: number) => number;
  y: (value: number) => number;
}

/** Neighbouring shifts that share one point of a line. */
interface Bin {
  index: number;
  low: number;
  median: number;
  high: number;
}

const HALF_HEIGHTS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** The least height that holds the values and halves into a round, whole number. */
export function axisTop(values: readonly Value[]): number {
  const half = values.reduce<number>((most, value) => Math.max(most, (value ?? 0) / 2), 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const steps = HALF_HEIGHTS.map((height) => height * magnitude);
  return 2 * Math.min(...steps.filter((step) => step >= half && Number.isInteger(step)));
}

/** The unbroken stretches of a line. A shift with no figure leaves a gap; it is never drawn as zero. */
export function runsOf(values: readonly Value[], binSize: number): Bin[][] {
  const runs: Bin[][] = [[]];
  for (let start = 0; start < values.length; start += binSize) {
    const bin = values.slice(start, start + binSize);
    const known = bin.filter((value) => value !== null).sort((a, b) => a - b);
    const middle = (known.length - 1) / 2;
    const [below, above] = [known[Math.floor(middle)], known[Math.ceil(middle)]];
    if (below === undefined || above === undefined) {
      runs.push([]);
      continue;
    }
    runs.at(-1)?.push({
      index: start + (bin.length - 1) / 2,
      low: Math.min(...known),
      median: (below + above) / 2,
      high: Math.max(...known),
    });
  }
  return runs.filter((run) => run.length > 0);
}

function pointsOf(run: readonly Bin[], edge: 'low' | 'median' | 'high', { x, y }: Scale): string[] {
  return run.map((bin) => `${x(bin.index).toFixed(1)} ${y(bin[edge]).toFixed(1)}`);
}

/** The closing `h0` gives a lone point a length, so that a round cap draws it. */
export function linePath(runs: readonly Bin[][], scale: Scale): string {
  return runs.map((run) => `M${pointsOf(run, 'median', scale).join('L')}h0`).join('');
}

export function dotsPath(runs: readonly Bin[][], scale: Scale): string {
  return linePath(
    runs.flat().map((bin) => [bin]),
    scale,
  );
}

export function bandPath(runs: readonly Bin[][], scale: Scale): string {
  const outline = (run: Bin[]): string[] => [
    ...pointsOf(run, 'high', scale),
    ...pointsOf(run, 'low', scale).reverse(),
  ];
  return runs.map((run) => `M${outline(run).join('L')}Z`).join('');
}

/** The ground under a line. */
export function areaPath(runs: readonly Bin[][], scale: Scale): string {
  return bandPath(
    runs.map((run) => run.map((bin) => ({ ...bin, low: 0 }))),
    scale,
  );
}
