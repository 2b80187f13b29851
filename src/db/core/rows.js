import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import union from 'lodash/union';
import {stubOf} from '../../rules/row_states';
import {OPTIONAL_FIELDS, STUB, TABLES} from '../../rules/tables';
import {nameKey} from '../../rules/text';
import {searchTextOf} from '../../utils/search_text';

// Lists go to SQLite as one JSON parameter; this bounds its size.
export const ROWS_PER_STATEMENT = 1000;

export const FIELDS = mapValues(TABLES, schema => Object.keys(schema.shape));

const BOOLEANS = mapValues(TABLES, ({shape}) =>
  Object.keys(shape).filter(field => shape[field].safeParse(true).success),
);

const JSON_FIELDS = ['history', 'alsoIn', 'readSections', 'earlierNames'];

// Columns that SQLite cannot compute, since it folds only ASCII.
const COMPUTED = {
  tags: [{column: 'key', from: ['name'], compute: nameKey}],
  notes: [
    {
      column: 'searchText',
      from: ['summary', 'comment', 'location'],
      compute: searchTextOf,
    },
  ],
};

const quoted = columns => columns.map(column => `"${column}"`).join(', ');

// For `WHERE id IN ${LIST}`, with `JSON.stringify(values)` as the parameter.
export const LIST = '(SELECT value FROM json_each(?))';

// For each table, a field that is null only once the row is purged.
const REQUIRED = mapValues(TABLES, ({shape}) =>
  Object.keys(shape).find(
    field => !(field in STUB.shape) && !shape[field].safeParse(null).success,
  ),
);

// As SQL, whether a row of `table` is purged.
export const purgedSql = table => `"${REQUIRED[table]}" IS NULL`;

function decode(table, row) {
  if (row[REQUIRED[table]] === null) {
    return stubOf(row);
  }
  for (const field of BOOLEANS[table]) {
    row[field] = row[field] === null ? null : row[field] === 1;
  }
  for (const field in OPTIONAL_FIELDS[table]) {
    if (row[field] === null) {
      delete row[field];
    }
  }
  for (const field of JSON_FIELDS) {
    if (row[field]) {
      row[field] = JSON.parse(row[field]);
    } else if (field in row) {
      delete row[field];
    }
  }
  return row;
}

// Whole rows, deleted ones too, in the shape that sync sends.
export async function selectRows(tx, table, where, params) {
  const rows = await tx.all(
    `SELECT ${quoted(FIELDS[table])} FROM ${table} WHERE ${where}`,
    params,
  );
  return rows.map(row => decode(table, row));
}

export const idsOf = rows => rows.map(row => row.id);

export const rowsById = (tx, table, ids) =>
  selectRows(tx, table, `id IN ${LIST}`, [JSON.stringify(ids)]);

export async function liveRow(tx, table, id) {
  const rows = await selectRows(tx, table, 'id = ? AND deletedAt IS NULL', [
    id,
  ]);
  return rows[0] ?? null;
}

// The ids of the live rows whose `column` is `value`.
export async function idsWhere(tx, table, column, value) {
  const rows = await tx.all(
    `SELECT id FROM ${table} WHERE ${column} = ? AND deletedAt IS NULL`,
    [value],
  );
  return idsOf(rows);
}

// Stores whole rows or stubs as they are, and leaves local columns alone. The
// user's changes go through `saveRows`, which checks, stamps and queues them.
// If every row is stored already, `changed` can name the only fields that
// differ, so that ticking a note does not write and fold its text again.
export async function storeRows(tx, table, rows, changed = FIELDS[table]) {
  const fields = union(['id', 'updatedAt'], changed);
  const computed = (COMPUTED[table] ?? []).filter(({from}) =>
    [...from, 'deletedAt'].some(field => fields.includes(field)),
  );
  const columns = [...fields, ...computed.map(({column}) => column)];
  const encode = row => [
    ...fields.map(field => row[field] ?? null),
    ...computed.map(({from, compute}) =>
      row.deletedAt ? null : compute(...from.map(field => row[field])),
    ),
  ];
  const updates = columns
    .filter(column => column !== 'id')
    .map(column => `"${column}" = excluded."${column}"`);
  // As JSONB each row is parsed once, and not once for each column.
  const sql = `WITH given AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO ${table} (${quoted(columns)})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
    FROM given WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`;
  for (const part of chunk(rows, ROWS_PER_STATEMENT)) {
    await tx.all(sql, [JSON.stringify(part.map(encode))]);
    tx.touched.add(table);
  }
}
