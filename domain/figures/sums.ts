/** Adds up the rows that share a key, keeping the order in which keys first appear. */
export function sumBy<Row extends object>(
  lists: readonly (readonly Row[])[],
  keyOf: (row: Row) => string,
  add: (sum: Row, row: Row) => void,
): Row[] {
  const sums = new Map<string, Row>();
  for (const rows of lists) {
    for (const row of rows) {
      const sum = sums.get(keyOf(row));
      if (sum) add(sum, row);
      else sums.set(keyOf(row), { ...row });
    }
  }
  return Array.from(sums.values());
}

export function sumOf<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}
