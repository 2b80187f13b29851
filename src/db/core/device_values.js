// Values that stay on this device, and must commit together with rows: unsaved
// forms, the data's owner, the sync cursor.
export async function readDeviceValue(tx, key) {
  const [row] = await tx.all('SELECT json FROM deviceValues WHERE key = ?', [
    key,
  ]);
  return row ? JSON.parse(row.json) : null;
}

export const writeDeviceValue = (tx, key, value) =>
  value === null
    ? tx.all('DELETE FROM deviceValues WHERE key = ?', [key])
    : tx.all('INSERT OR REPLACE INTO deviceValues VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
