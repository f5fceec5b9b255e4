// Binary search in sorted arrays.

/** The length of the prefix of `items` for which `isInPrefix` holds. It must hold for no later item. */
export function findPartitionIndex<Item>(items: readonly Item[], isInPrefix: (item: Item) => boolean): number {
  let lowIndex = 0;
  for (let highIndex = items.length; lowIndex < highIndex;) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isInPrefix(items[middleIndex]!)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
