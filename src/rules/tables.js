import {v5} from 'uuid';
import * as z from 'zod';
import {day, email, phone, rowId, text, timestamp} from './fields.js';
import {LIMITS} from './limits.js';

export const PRIORITIES = ['none', 'low', 'medium', 'high'];
export const FILE_KINDS = ['original', 'feedback'];

// The same id wherever it is made. The namespace goes in as bytes, since `v5`
// refuses ids of versions it does not know.
export const derivedId = (namespace, name) =>
  v5(
    name,
    namespace.match(/[0-9a-f]{2}/g).map(pair => parseInt(pair, 16)),
  );

// Two devices that put one tag on one note make the same link.
export const noteTagId = (noteId, tagId) => derivedId(noteId, tagId);

const reference = rowId.nullable();
const times = {
  id: rowId,
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
};

// The longest that either part of a row's `history` gets. See history.js.
export const HISTORY_LENGTH = 20;

const history = z
  .strictObject({
    times: z
      .record(z.string().regex(/^[a-zA-Z]{1,40}$/), timestamp)
      .refine(value => Object.keys(value).length <= HISTORY_LENGTH),
    replaced: z.array(z.string().regex(/^[0-9a-f]{8}$/)).max(HISTORY_LENGTH),
  })
  .nullish();

// A row that is only ever made and deleted needs no history.
const fixedRow = fields => z.strictObject({...times, ...fields});
const row = fields => fixedRow({...fields, history});
const optionalId = rowId.or(z.literal('')).nullish();
const merge = {
  mergedInto: optionalId,
  mergedAt: timestamp.or(z.literal('')).nullish(),
};
const createdAt = timestamp.nullish();

// The most sections that a note or a reading can list.
const MOST_LISTED_SECTIONS = 5000;

const sectionIds = z.array(rowId).max(MOST_LISTED_SECTIONS).nullish();
const onlyIfValid = {when: ({issues}) => issues.length === 0};

// Raise this when the app can no longer sync with the last release's backend.
export const API_VERSION = 3;

// Every synced table, as the device stores it and the backend accepts it.
export const TABLES = {
  projects: row({
    parentId: reference,
    title: text(1, LIMITS.projectTitle),
    description: text(0, LIMITS.projectDescription),
    archived: z.boolean(),
    createdAt: timestamp,
  }),
  sections: row({
    projectId: rowId,
    name: text(1, LIMITS.sectionName),
    order: z.int32(),
    addedIn: optionalId,
    cutIn: optionalId,
    earlierNames: z.record(rowId, text(1, LIMITS.sectionName)).nullish(),
    createdAt,
    ...merge,
  }),
  drafts: row({
    projectId: rowId,
    label: text(1, LIMITS.draftLabel),
    number: z.int().min(1).max(LIMITS.draftNumber),
    isCurrent: z.boolean(),
    createdAt,
    ...merge,
  }),
  readers: row({
    name: text(1, LIMITS.readerName),
    email: email.nullable(),
    phone: phone.nullable(),
    info: text(0, LIMITS.readerInfo),
    anonymous: z.boolean().nullish(),
    createdAt,
    ...merge,
  }),
  files: row({
    projectId: rowId,
    kind: z.enum(FILE_KINDS),
    name: text(1, LIMITS.fileName),
    mimeType: text(1, LIMITS.mimeType),
    sizeBytes: z.int().min(0).max(LIMITS.fileBytes),
    readerId: reference,
    draftId: reference,
  }),
  sessions: row({
    projectId: rowId,
    readerId: reference,
    draftId: reference,
    sectionId: reference,
    fileId: reference,
    receivedOn: day,
    readAll: z.boolean(),
    readSections: sectionIds,
    sourceText: text(0, LIMITS.sourceText),
    importedComments: text(0, LIMITS.sourceText).nullish(),
  }),
  notes: row({
    projectId: rowId,
    sessionId: rowId,
    summary: text(1, LIMITS.summary),
    comment: text(0, LIMITS.comment),
    fileId: reference,
    location: text(0, LIMITS.location),
    sectionId: reference,
    alsoIn: sectionIds,
    position: z.number().nullish(),
    flagged: z.boolean(),
    priority: z.enum(PRIORITIES),
    status: z.enum(['open', 'complete']),
    completedAt: timestamp.nullable(),
    praise: z.boolean().nullish(),
    declined: z.boolean().nullish(),
    mergedInto: optionalId,
  }).refine(
    note => (note.status === 'complete') === (note.completedAt !== null),
    {path: ['completedAt'], ...onlyIfValid},
  ),
  tags: row({
    projectId: rowId,
    name: text(1, LIMITS.tagName),
    color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
    fix: text(0, LIMITS.tagFix).nullish(),
    ...merge,
  }),
  fixes: row({
    projectId: rowId,
    tagId: rowId,
    draftId: reference,
    // The fixes of merged tags are edited as one text.
    text: text(0, 10 * LIMITS.tagFix),
  }),
  noteTags: fixedRow({projectId: rowId, noteId: rowId, tagId: rowId}).refine(
    link => link.id === noteTagId(link.noteId, link.tagId),
    {path: ['id'], ...onlyIfValid},
  ),
  conflicts: fixedRow({
    projectId: reference,
    tableName: text(1, 40),
    rowId,
    field: text(1, 40),
    text: text(1, LIMITS.sourceText),
  }),
};

export const MERGED_TABLES = ['sections', 'drafts', 'readers', 'tags'];

const unmerged = {mergedInto: '', mergedAt: ''};

// Fields that a row may lack or hold as null, with what that stands for. A device
// that has neither received nor set one leaves it out of its pushes, so clearing
// one writes this value.
export const OPTIONAL_FIELDS = {
  sections: {
    addedIn: '',
    cutIn: '',
    earlierNames: {},
    createdAt: null,
    ...unmerged,
  },
  drafts: {createdAt: null, ...unmerged},
  readers: {anonymous: false, createdAt: null, ...unmerged},
  sessions: {readSections: [], importedComments: ''},
  notes: {
    alsoIn: [],
    position: 0,
    praise: false,
    declined: false,
    mergedInto: '',
  },
  tags: {fix: '', ...unmerged},
};

// What is left of a deleted row once its content is purged.
export const STUB = z.strictObject({
  ...times,
  deletedAt: timestamp,
  mergedInto: optionalId,
});

// Typed text, which is kept and offered back when another device overwrites it.
export const TYPED_FIELDS = {
  projects: ['title', 'description'],
  sections: ['name'],
  drafts: ['label'],
  readers: ['name', 'email', 'phone', 'info'],
  files: ['name'],
  sessions: ['sourceText'],
  notes: ['summary', 'comment', 'location'],
  tags: ['name', 'fix'],
  fixes: ['text'],
};

// The names may be any client's.
export const isTypedField = (table, field) =>
  Object.hasOwn(TYPED_FIELDS, table) && TYPED_FIELDS[table].includes(field);

// Where each thing that goes by a name stores it.
export const NAME_FIELDS = {
  section: {table: 'sections', field: 'name'},
  draft: {table: 'drafts', field: 'label'},
  reader: {table: 'readers', field: 'name'},
  file: {table: 'files', field: 'name'},
  tag: {table: 'tags', field: 'name'},
};

// The field by which a message names a row of each table.
export const NAMED_BY = {
  projects: 'title',
  notes: 'summary',
  fixes: 'text',
  ...Object.fromEntries(
    Object.values(NAME_FIELDS).map(({table, field}) => [table, field]),
  ),
};
