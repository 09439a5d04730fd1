export function hasSameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  if (left === right) return true;
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Returns `previous` when it holds the same objects as `next`, so that nothing re-renders. */
export function reuseArray<Item>(
  previous: readonly Item[] | undefined,
  next: readonly Item[],
): readonly Item[] {
  return previous && hasSameItems(previous, next) ? previous : next;
}
