import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import {readerKey} from '../intake/authors';
import {findDraft, settlerOf} from '../intake/forms';
import {fitLine, isTooLong, isWritten} from '../intake/lines';
import {LIMITS} from '../rules/limits';
import {textLength} from '../rules/text';
import {readCatalog} from './catalog';
import {saveFormEdits} from './core/form_edits';
import {LIST} from './core/rows';
import {limitUndoTo, saveRows} from './core/write';
import {followReader, saveAllFeedback} from './feedback';
import {addFixes} from './fixes';
import {reassignNotes} from './notes';
import {followTagNames} from './unsaved_feedback';

const BLANK_READER = {email: null, phone: null, info: '', deletedAt: null};

// Makes the readers that forms wait for, unless there is one of that name by now.
async function withReaders(tx, forms) {
  if (!forms.some(form => form.new_reader)) {
    return forms;
  }
  const settled = forms.map(settlerOf(await readCatalog(tx, forms[0])));
  const readers = groupBy(
    settled.flatMap(form => form.new_reader ?? []),
    readerKey,
  );
  await saveRows(
    tx,
    'readers',
    Object.values(readers).map(([reader]) => ({...BLANK_READER, ...reader})),
  );
  return settled.map(form =>
    form.new_reader
      ? {...form, readerId: readers[readerKey(form.new_reader)][0].id}
      : form,
  );
}

// A section that was never added still shows, as the note's location.
function withMissingAsLocation(line) {
  const location = line.location || line.missing.join(', ');
  return textLength(location) <= LIMITS.location ? {...line, location} : line;
}

async function toSave(tx, form) {
  const lines = form.lines.filter(isWritten).map(withMissingAsLocation);
  const readSections = form.readAll ? [] : form.readSections;
  const values = {...form, lines, readSections};
  if (form.tag_ids.length === 0 || !lines.some(line => line.tags.length > 0)) {
    return values;
  }
  const follow = await followTagNames(tx, form);
  return {...follow(values), original: follow(form.original)};
}

async function giveToOtherReaders(tx, {lines}) {
  const given = lines.filter(line => line.reader);
  for (const same of Object.values(groupBy(given, 'reader.id'))) {
    await reassignNotes(
      tx,
      same.map(line => line.noteId),
      {readerId: same[0].reader.id},
    );
  }
}

async function saveFixes(tx, forms) {
  const fixes = forms.flatMap(form => form.fixes);
  if (fixes.length > 0) {
    const catalog = await readCatalog(tx, forms[0]);
    await addFixes(
      tx,
      forms[0].projectId,
      fixes.map(({draft, ...fix}) => ({
        ...fix,
        draftId: draft && findDraft(catalog, draft)?.id,
      })),
    );
  }
}

async function saveForms(tx, forms) {
  const values = [];
  for (const form of await withReaders(tx, forms)) {
    values.push(await toSave(tx, form));
  }
  const saved = await saveAllFeedback(tx, values);
  for (const form of saved) {
    if (form.own_file_id && form.own_file_id === form.fileId) {
      await followReader(tx, form.id, form.fileId, form);
    }
    await giveToOtherReaders(tx, form);
  }
  await saveFixes(tx, saved);
  return saved;
}

// What saving a form takes out of its original: the ids of `notes`, and whether
// the pasted `text`.
export function removedBy({original, lines, sourceText}) {
  const kept = new Set(lines.filter(isWritten).map(line => line.noteId));
  return {
    notes: (original?.lines ?? [])
      .map(line => line.noteId)
      .filter(id => !kept.has(id)),
    text: Boolean(original?.sourceText) && sourceText.trim() === '',
  };
}

// Saves one form, and resolves to it as saved. Undo then takes back only what
// it removed, and the joins that took those words.
export async function saveForm(tx, form) {
  const {original} = form;
  const removed = removedBy(form);
  const [saved] = await saveForms(tx, [
    removed.text ? {...form, sourceText: original.sourceText} : form,
  ]);
  const joins = saved.lines
    .filter(line => line.joined.length > 0)
    .map(line => line.noteId);
  const links =
    joins.length > 0
      ? await tx.all(`SELECT id FROM noteTags WHERE noteId IN ${LIST}`, [
          JSON.stringify(joins),
        ])
      : [];
  limitUndoTo(tx, [...removed.notes, ...joins, ...links.map(link => link.id)]);
  if (removed.text) {
    await saveFormEdits(tx, 'sessions', [
      {id: saved.id, seen: original, changes: {sourceText: ''}},
    ]);
  }
  return saved;
}

// Saves forms as they are, unread. `shortened` counts the lines that went on in
// their comments.
export async function saveUnread(tx, forms) {
  const written = forms.map(form => form.lines.filter(isWritten));
  const saved = await saveForms(
    tx,
    forms
      .map((form, at) => ({...form, lines: written[at].flatMap(fitLine)}))
      .filter(form => form.readerId || form.new_reader || form.lines[0]),
  );
  return {
    feedbacks: saved.length,
    readers: uniqBy(saved, 'readerId').length,
    notes: sumBy(saved, form => form.lines.length),
    shortened: written.flat().filter(isTooLong).length,
  };
}
