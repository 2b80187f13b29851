import {MERGED_TABLES, TABLES} from '../../rules/tables';

const OF_NOTES = [
  'notes',
  'noteTags',
  'sessions',
  'projects',
  ...MERGED_TABLES,
];

// What each derived table is made from.
const SOURCES = {
  aliases: MERGED_TABLES,
  placements: OF_NOTES,
  spans: OF_NOTES,
  taggings: OF_NOTES,
};

const NAMES = [...Object.keys({...TABLES, ...SOURCES}), 'deviceValues'];

// A word that only looks like a table costs no more than a needless refresh.
const TABLE = new RegExp(`(?<!AS )\\b(?:${NAMES.join('|')})\\b`, 'g');

// Resolves to the `value` of `read(tx)`, and the `tables` whose change outdates it.
export async function traceRead(tx, read) {
  const tables = new Set();
  const consult = names =>
    names?.flatMap(name => SOURCES[name] ?? name).forEach(tables.add, tables);
  function all(sql, params) {
    consult(sql.match(TABLE));
    return tx.all(sql, params);
  }
  return {value: await read({...tx, all, consult}), tables: [...tables]};
}
