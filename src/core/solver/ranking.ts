/** Returns the indices of the `count` smallest `scores`, smallest first. Of equal scores, the earlier comes first. */
export function selectSmallest(scores: readonly number[], count: number): number[] {
  const selected: number[] = [];
  let scoreLimit = Infinity;
  for (let index = 0; index < scores.length; index++) {
    const score = scores[index];
    if (score >= scoreLimit) continue;
    let position = selected.length < count ? selected.length : count - 1;
    for (; position > 0 && scores[selected[position - 1]] > score; position--) {
      selected[position] = selected[position - 1];
    }
    selected[position] = index;
    if (selected.length === count) scoreLimit = scores[selected[count - 1]];
  }
  return selected;
}

/** Returns `items` by ascending score. Ties keep their order, which the sort of older Hermes versions does not ensure. */
export function sortByScore<Item>(items: readonly Item[], computeScore: (item: Item) => number): Item[] {
  const scores = items.map(computeScore);
  return scores
    .map((_, index) => index)
    .sort((a, b) => scores[a] - scores[b] || a - b)
    .map((index) => items[index]);
}
