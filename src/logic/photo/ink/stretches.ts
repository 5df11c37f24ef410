/** Returns each sequence of consecutive items that `isIncluded` accepts. */
export function findStretches<Item>(items: Item[], isIncluded: (item: Item) => boolean): Item[][] {
  const stretches: Item[][] = [];
  let isInStretch = false;
  items.forEach((item) => {
    if (!isIncluded(item)) {
      isInStretch = false;
    } else if (isInStretch) {
      stretches[stretches.length - 1].push(item);
    } else {
      stretches.push([item]);
      isInStretch = true;
    }
  });
  return stretches;
}
