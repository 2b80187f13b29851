const CACHED_STATEMENTS = 200;

// Returns `execute(sql, params)` for an open sqlite-wasm database.
export function statementRunner({capi, wasm}, database) {
  // Cells are read through the bare exports. `Stmt.get` checks its arguments
  // and looks up the column's name again for every cell.
  const {exports: c} = wasm;
  const utf8 = new TextDecoder('utf-8', {ignoreBOM: true});
  const statements = new Map();

  // A Map keeps its order, so its first key is the least recently used.
  function prepared(sql) {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > CACHED_STATEMENTS) {
      const [[oldestSql, oldest]] = statements;
      oldest.finalize();
      statements.delete(oldestSql);
    }
    return statement;
  }

  function readCell(pointer, column) {
    switch (c.sqlite3_column_type(pointer, column)) {
      case capi.SQLITE_NULL:
        return null;
      case capi.SQLITE_INTEGER:
      case capi.SQLITE_FLOAT:
        return c.sqlite3_column_double(pointer, column);
      default: {
        const start = c.sqlite3_column_text(pointer, column);
        const end = start + c.sqlite3_column_bytes(pointer, column);
        return utf8.decode(wasm.heap8u().subarray(start, end));
      }
    }
  }

  return function execute(sql, params) {
    const statement = prepared(sql);
    const {pointer} = statement;
    try {
      if (params?.length) {
        statement.bind(params);
      }
      const rows = [];
      let names;
      while (statement.step()) {
        // Read after the first step: a change of schema can change `*`.
        names ??= statement.getColumnNames();
        const row = {};
        for (let column = 0; column < names.length; column++) {
          row[names[column]] = readCell(pointer, column);
        }
        rows.push(row);
      }
      return rows;
    } finally {
      // `Stmt.reset` would throw a failed step's error a second time.
      c.sqlite3_reset(pointer);
      c.sqlite3_clear_bindings(pointer);
    }
  };
}
