/** One table row per group, for `console.table`. */
export type Table<Row> = Record<string, Row>;

export function summarizeGroups<Item, Row>(
  items: Item[],
  getGroupName: (item: Item) => string,
  summarizeGroup: (groupItems: Item[]) => Row,
): Table<Row> {
  const groupNames = [...new Set(items.map(getGroupName))].sort();
  return Object.fromEntries(
    groupNames.map((name) => [name, summarizeGroup(items.filter((item) => getGroupName(item) === name))]),
  );
}

/** Rounds to two decimals; 0 for no values. */
export function calculateMean(values: number[]): number {
  const sum = values.reduce((total, value) => total + value, 0);
  return values.length === 0 ? 0 : Number((sum / values.length).toFixed(2));
}

/** Rounds to one decimal; 0 when `totalCount` is 0. */
export function calculatePercent(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Number(((100 * count) / totalCount).toFixed(1));
}

/** Uses the nearest-rank method; 0 for no values. */
export function calculatePercentile(values: number[], percentile: number): number {
  const rank = Math.ceil((percentile * values.length) / 100);
  return values.toSorted((a, b) => a - b)[rank - 1] ?? 0;
}
