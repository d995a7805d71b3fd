export interface Line<Item> {
  /** Set on the first line of each group. */
  heading?: string;
  items: [Item, ...Item[]];
}

/** Deals items into lines of `across`, starting a new line wherever the group changes. */
export function arrangeInLines<Item>(
  items: readonly Item[],
  across: number,
  groupOf?: (item: Item) => string,
): Line<Item>[] {
  const lines: Line<Item>[] = [];
  let currentGroup: string | undefined;
  for (const item of items) {
    const group = groupOf?.(item);
    const last = lines.at(-1);
    if (group !== currentGroup) lines.push({ heading: group, items: [item] });
    else if (last && last.items.length < across) last.items.push(item);
    else lines.push({ items: [item] });
    currentGroup = group;
  }
  return lines;
}
