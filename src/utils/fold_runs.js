// Gathers neighbours of one kind into `{kind, items}`. An item whose kind is
// null stands alone.
export function foldRuns(items, kindOf) {
  const runs = [];
  for (const item of items) {
    const kind = kindOf(item);
    if (kind !== null && runs.at(-1)?.kind === kind) {
      runs.at(-1).items.push(item);
    } else {
      runs.push({kind, items: [item]});
    }
  }
  return runs;
}
