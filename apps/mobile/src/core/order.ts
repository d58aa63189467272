/** A copy ordered by a date or timestamp, latest first. ISO text sorts as it is, far faster than by locale. */
export function newestFirst<Item>(items: readonly Item[], dateOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, date: dateOf(item) }))
    .sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date))
    .map(({ item }) => item);
}
