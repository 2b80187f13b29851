// `keyOf(row)` is the key that each of these tag rows should have.
export function storeTagKeys(tx, rows, keyOf) {
  const changed = rows
    .map(row => [row.id, keyOf(row), row.key])
    .filter(([, key, stored]) => key !== stored);
  return tx.all(
    `UPDATE tags SET key = e.value ->> 1 FROM json_each(?) e
    WHERE tags.id = e.value ->> 0`,
    [JSON.stringify(changed)],
  );
}
