// Keeps what was read from some tables until a commit touches one of them.
export function createMemo() {
  const entries = new Map();
  return {
    async recall(key, tables, load) {
      if (!entries.has(key)) {
        entries.set(key, {tables, value: await load()});
      }
      return entries.get(key).value;
    },

    forget(touched) {
      for (const [key, {tables}] of entries) {
        if (tables.some(table => touched.has(table))) {
          entries.delete(key);
        }
      }
    },
  };
}
