import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';

// SQL that SQLite and PostgreSQL both accept. Times are in milliseconds.
const FIRST_SCHEMA = [
  `create table epoch (value text not null)`,

  // auth_id is "password:<e-mail>", "apple:<sub>" or "google:<sub>".
  `create table users (
    id text primary key,
    auth_id text not null unique,
    email text,
    password_hash text,
    created_at bigint not null,
    last_changed_at bigint not null default 0
  )`,

  `create table sign_ins (
    id text primary key,
    user_id text not null references users on delete cascade,
    token_hash text not null unique,
    previous_hash text unique,
    expires_at bigint not null
  )`,
  `create index sign_ins_by_user on sign_ins (user_id)`,

  // body is the row as JSON, ready to send. state is live, deleted or stub.
  // project_id is the project that holds the row; for a project, its parent.
  `create table synced_rows (
    owner_id text not null references users on delete cascade,
    id text not null,
    table_name text not null,
    changed_at bigint not null,
    state text not null,
    project_id text,
    size integer not null,
    body text not null,
    primary key (owner_id, id, table_name)
  )`,
  `create index synced_rows_by_change on synced_rows (owner_id, changed_at, size)`,

  `create table purchases (
    store text not null,
    id text not null,
    user_id text not null references users on delete cascade,
    primary key (store, id)
  )`,
  `create index purchases_by_user on purchases (user_id)`,

  // These outlive the account, so that deleting it cannot undo a refund.
  `create table store_transactions (
    store text not null,
    purchase_id text not null,
    id text not null,
    revision bigint not null,
    state text not null,
    ends_at bigint,
    primary key (store, purchase_id, id)
  )`,

  `create table used_nonces (hash text primary key, expires_at bigint not null)`,

  `create table rate_counters (
    key text primary key,
    hits integer not null,
    expires_at bigint not null
  )`,

  `create table crashes (
    received_at bigint not null,
    app_version text not null,
    stack text not null
  )`,
];

const CURSORS_AND_SIZES = [
  // Null stands for the database's epoch.
  `alter table users add epoch text`,
  ...['unmarked_until', 'row_count', 'byte_count'].map(
    column => `alter table users add ${column} bigint not null default 0`,
  ),
  `update users set unmarked_until = last_changed_at,
    row_count = (select count(*) from synced_rows where owner_id = users.id),
    byte_count = (
      select coalesce(sum(size), 0) from synced_rows where owner_id = users.id
    )`,

  `create table cursors (
    owner_id text not null references users on delete cascade,
    changed_at bigint not null,
    mark text not null,
    primary key (owner_id, changed_at)
  )`,
];

async function runAll(db, statements) {
  for (const statement of statements) {
    await sql.raw(statement).execute(db);
  }
}

// The two databases read JSON in different ways, so this is done here.
async function eachRow(db, condition, handle) {
  const {rows} = await sql
    .raw(`select owner_id, body from synced_rows where ${condition}`)
    .execute(db);
  for (const {owner_id, body} of rows) {
    await handle(owner_id, JSON.parse(body))?.execute(db);
  }
}

const countUploadedBytes = db =>
  eachRow(db, "table_name = 'files'", (ownerId, file) =>
    file.remotePath
      ? sql`update users set byte_count = byte_count + ${file.sizeBytes}
        where id = ${ownerId}`
      : null,
  );

// A reader's overwritten text is purged with the reader.
const tieTextsToReaders = db =>
  eachRow(
    db,
    "table_name = 'conflicts' and project_id is null",
    (ownerId, conflict) =>
      conflict.tableName === 'readers'
        ? sql`update synced_rows set project_id = ${conflict.rowId}
          where owner_id = ${ownerId} and id = ${conflict.id}
            and table_name = 'conflicts'`
        : null,
  );

// Any row's overwritten text is purged with that row.
const tieTextsToRows = db =>
  eachRow(
    db,
    "table_name = 'conflicts' and state <> 'stub'",
    (ownerId, conflict) =>
      sql`update synced_rows set holder_id = ${conflict.rowId}
      where owner_id = ${ownerId} and id = ${conflict.id} and table_name = 'conflicts'`,
  );

// They run in the order of their names. Never change a released one.
export const MIGRATIONS = {
  '001_first_schema': {
    async up(db) {
      await runAll(db, FIRST_SCHEMA);
      await db.insertInto('epoch').values({value: randomUUID()}).execute();
    },
  },
  '002_cursors_and_sizes': {
    async up(db) {
      await runAll(db, CURSORS_AND_SIZES);
      await countUploadedBytes(db);
      await tieTextsToReaders(db);
    },
  },
  '003_holders': {
    async up(db) {
      await runAll(db, ['alter table synced_rows add holder_id text']);
      await tieTextsToRows(db);
    },
  },
};
