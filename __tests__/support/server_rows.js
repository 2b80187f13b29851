import {randomUUID} from 'node:crypto';
import {noteTagId} from '../../src/rules/tables.js';

// A timestamp, `minute` minutes into 2026.
export const at = minute =>
  new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString();

const ID = '11111111-1111-4111-8111-111111111111';

const DEFAULTS = {
  projects: {
    parentId: null,
    title: 'Novel',
    description: '',
    archived: false,
    createdAt: at(0),
  },
  sections: {projectId: ID, name: 'Chapter 1', order: 1024},
  drafts: {projectId: ID, label: 'Draft 1', number: 1, isCurrent: true},
  readers: {name: 'Reader A', email: null, phone: null, info: ''},
  files: {
    projectId: ID,
    kind: 'original',
    name: 'draft.txt',
    mimeType: 'text/plain',
    sizeBytes: 5,
    readerId: null,
    draftId: null,
  },
  sessions: {
    projectId: ID,
    readerId: null,
    draftId: null,
    sectionId: null,
    fileId: null,
    receivedOn: '2026-01-01',
    readAll: true,
    sourceText: '',
  },
  notes: {
    projectId: ID,
    sessionId: ID,
    summary: 'The opening drags',
    comment: '',
    fileId: null,
    location: '',
    sectionId: null,
    flagged: false,
    priority: 'none',
    status: 'open',
    completedAt: null,
  },
  tags: {projectId: ID, name: 'pacing', color: '#ff8800'},
  fixes: {projectId: ID, tagId: ID, draftId: null, text: 'Cut it'},
  noteTags: {projectId: ID, noteId: ID, tagId: ID},
  conflicts: {
    projectId: ID,
    tableName: 'notes',
    rowId: ID,
    field: 'comment',
    text: 'Cut it',
  },
};

const itemOf = (table, payload) => ({
  table,
  rowId: payload.id,
  op: payload.deletedAt ? 'delete' : 'upsert',
  payload,
});

// The push item for a valid new row.
export function newItem(table, fields) {
  const row = {
    updatedAt: at(0),
    deletedAt: null,
    ...DEFAULTS[table],
    ...fields,
  };
  const id =
    table === 'noteTags' ? noteTagId(row.noteId, row.tagId) : randomUUID();
  return itemOf(table, {id, ...row});
}

// The push item for an edit of an earlier item's row, made at `minute`.
export const edited = ({table, payload}, minute, changes) =>
  itemOf(table, {...payload, updatedAt: at(minute), ...changes});

export const deleted = (item, minute) =>
  edited(item, minute, {deletedAt: at(minute)});

export const stubbed = ({table, rowId}, minute) =>
  itemOf(table, {id: rowId, updatedAt: at(minute), deletedAt: at(minute)});

export const resultsOf = ({body}) => body.results.map(({result}) => result);

export const pulledRows = async (account, table) =>
  (await account.pullAll()).rows
    .filter(entry => entry.table === table)
    .map(entry => entry.row);
