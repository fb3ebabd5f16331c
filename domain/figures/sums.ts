/** Adds up the given fields of the rows that share a key, keeping the order in which keys first appear. */
export function sumBy<Key extends string, Field extends string, Row extends Record<Field, number>>(
  rows: readonly (Row & Record<Key, string>)[],
  key: Key,
  fields: readonly Field[],
): Row[] {
  const sums = new Map<string, Row>();
  for (const row of rows) {
    const sum: Record<Field, number> | undefined = sums.get(row[key]);
    if (sum) for (const field of fields) sum[field] += row[field];
    else sums.set(row[key], { ...row });
  }
  return Array.from(sums.values());
}

export function sumOf<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}
