type Plain = Record<string, unknown>;

function isPlain(value: unknown): value is Plain {
  return typeof value === 'object' && value?.constructor?.name === 'Object';
}

function keyOf(item: unknown): unknown {
  return isPlain(item) ? (item.key ?? item.id) : undefined;
}

function reuseItems(previous: unknown[], next: unknown[]): unknown[] {
  let byKey: Map<unknown, unknown> | undefined;
  const items = next.map((item, i) => {
    const key = keyOf(item);
    if (key === undefined || key === keyOf(previous[i])) return reuseEqual(previous[i], item);
    byKey ??= new Map(previous.map((old) => [keyOf(old), old]));
    return reuseEqual(byKey.get(key), item);
  });
  const isAll = (list: unknown[]): boolean =>
    list.length === items.length && items.every((item, i) => Object.is(item, list[i]));
  return [previous, next].find(isAll) ?? items;
}

function reuseFields(previous: Plain, next: Plain): Plain {
  const names = Object.keys(next);
  let equal = names.length === Object.keys(previous).length;
  let result = next;
  for (const name of names) {
    const value = reuseEqual(previous[name], next[name]);
    equal &&= Object.is(value, previous[name]) && name in previous;
    if (Object.is(value, next[name])) continue;
    if (result === next) result = { ...next };
    result[name] = value;
  }
  return equal ? previous : result;
}

/** `next`, with every part that equals one in `previous` replaced by that part. Items match by `key` or `id`. */
export function reuseEqual<T>(previous: unknown, next: T): T {
  if (Object.is(previous, next)) return next;
  if (Array.isArray(previous) && Array.isArray(next)) return reuseItems(previous, next) as T;
  return isPlain(previous) && isPlain(next) ? (reuseFields(previous, next) as T) : next;
}
