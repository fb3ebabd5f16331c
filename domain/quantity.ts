/** Drops the binary noise of adding decimals: 0.1 + 0.2 metres is 0.3. */
export function tidy(qty: number): number {
  return Math.round(qty * 1e6) / 1e6;
}
