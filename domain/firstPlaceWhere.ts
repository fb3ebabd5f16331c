/** A binary search of a list in which all that fit come last. Gives the list's length if none does. */
export function firstPlaceWhere<T>(list: readonly T[], fits: (item: T) => boolean): number {
  let low = 0;
  for (let high = list.length; low < high;) {
    const middle = (low + high) >> 1;
    if (fits(list[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}
