/** A sum of fractions depends on its order. In a fixed one, stored figures equal a recomputation exactly. */
export function inIdOrder<T extends { id: string }>(records: T[]): T[] {
  return records.sort((a, b) => (a.id < b.id ? -1 : 1));
}
