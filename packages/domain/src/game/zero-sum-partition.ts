export interface Party {
  id: string;
  balance: number;
}

/**
 * Lists the subsets of `size` parties whose balances sum to 0, skipping those that differ only by
 * swapping equal balances. `parties` must be sorted by ascending balance.
 */
function findZeroSumSubsets(parties: readonly Party[], size: number): Party[][] {
  const prefixSums = [0];
  for (const party of parties) prefixSums.push((prefixSums.at(-1) ?? 0) + party.balance);
  const sumRange = (start: number, count: number) =>
    (prefixSums[start + count] ?? 0) - (prefixSums[start] ?? 0);

  const subsets: Party[][] = [];
  const selection: Party[] = [];

  function extendSelection(startIndex: number, sum: number): void {
    const missingCount = size - selection.length;
    if (missingCount === 0) {
      subsets.push([...selection]);
      return;
    }
    const largestRest = sumRange(parties.length - missingCount + 1, missingCount - 1);
    for (let index = startIndex; index <= parties.length - missingCount; index += 1) {
      const party = parties[index];
      if (!party || sum + sumRange(index, missingCount) > 0) return;
      if (sum + party.balance + largestRest < 0) continue;
      if (index > startIndex && party.balance === parties[index - 1]?.balance) continue;
      selection.push(party);
      extendSelection(index + 1, sum + party.balance);
      selection.pop();
    }
  }

  extendSelection(0, 0);
  return subsets;
}

/** Splits `parties` into `count` zero-sum subsets of at least `minSize`, or returns null. */
function findPartition(
  parties: readonly Party[],
  count: number,
  minSize: number,
  failedSearches: Set<string>,
): Party[][] | null {
  if (count === 1) return [[...parties]];
  const searchKey = `${count}:${minSize}:${parties.map((party) => party.balance).join()}`;
  if (failedSearches.has(searchKey)) return null;

  // Subsets are chosen smallest first, and the smallest holds at most 1/count of the parties.
  for (let size = minSize; size * count <= parties.length; size += 1) {
    for (const subset of findZeroSumSubsets(parties, size)) {
      const rest = parties.filter((party) => !subset.includes(party));
      const restPartition = findPartition(rest, count - 1, size, failedSearches);
      if (restPartition) return [subset, ...restPartition];
    }
  }
  failedSearches.add(searchKey);
  return null;
}

/**
 * Splits `parties` into the largest possible number of subsets that each sum to 0.
 * Balances must be non-zero, sum to 0 and be sorted in ascending order.
 */
export function partitionIntoZeroSumSubsets(parties: readonly Party[]): Party[][] {
  if (parties.length === 0) return [];

  // Some optimal partition always contains a given pair of opposite balances.
  const [pair] = findZeroSumSubsets(parties, 2);
  if (pair) {
    return [pair, ...partitionIntoZeroSumSubsets(parties.filter((party) => !pair.includes(party)))];
  }

  const failedSearches = new Set<string>();
  let partition = [[...parties]];
  for (;;) {
    const largerPartition = findPartition(parties, partition.length + 1, 3, failedSearches);
    if (!largerPartition) return partition;
    partition = largerPartition;
  }
}
