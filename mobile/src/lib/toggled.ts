/** The items with one more, or without it if it was among them. */
export function toggled(items: readonly string[], item: string): string[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
