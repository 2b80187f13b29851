import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {v7 as newId} from 'uuid';
import {settlerOf, wholeForm, withDetailsOf} from '../intake/forms';
import {withoutBlanks} from '../intake/lines';
import {inSections, sectionIdsOf} from '../rules/note_fields';
import {nameKey} from '../rules/text';
import {homeId, readCatalog} from './catalog';
import {idsWhere} from './core/rows';
import {deleteFile} from './files';
import {followTags} from './tags';
import {writeUnsaved} from './unsaved';

const FORMS_AT_ONCE = 50;

// A form edits a saved feedback, waits its turn after an import, or is the
// project's new one.
export const feedbackFormKey = ({projectId, sessionId, formId}) =>
  `feedback:${sessionId ?? formId ?? projectId}`;

// A project's unsaved feedback forms, each with the `formId` of its route.
export async function readKeptFeedback(tx, {projectId}) {
  const rows = await tx.all(
    `SELECT json FROM deviceValues WHERE key GLOB 'unsaved:feedback:*'
      AND json ->> '$.route.params.projectId' = ? ORDER BY key`,
    [projectId],
  );
  return rows
    .map(row => JSON.parse(row.json))
    .map(({route, snapshot}) => ({
      ...wholeForm(snapshot),
      formId: route.params.formId,
    }));
}

// Resolves to a function that gives a form's lines under their tags' names now.
export async function followTagNames(tx, {tag_ids: tagIds}) {
  const nameNow = await followTags(tx, tagIds);
  return form =>
    form && {
      ...form,
      lines: form.lines.map(line => ({
        ...line,
        tags: uniqBy(line.tags.map(nameNow), nameKey),
      })),
    };
}

// Makes a function that gives a form with each reader, draft and section as
// merges have left it. One that has been deleted becomes none.
export function mergeFollower(catalog) {
  const live = new Set(
    [...catalog.reader, ...catalog.draft, ...catalog.section].map(({id}) => id),
  );
  const follow = id =>
    live.has(homeId(catalog, id)) ? homeId(catalog, id) : null;
  const followAll = ids => uniq(ids.map(follow).filter(Boolean));
  return form =>
    form && {
      ...form,
      readerId: follow(form.readerId),
      draftId: follow(form.draftId),
      sectionId: follow(form.sectionId),
      readSections: followAll(form.readSections),
      lines: form.lines.map(line => ({
        ...line,
        ...inSections(followAll(sectionIdsOf(line))),
        reader: line.reader && {id: follow(line.reader.id)},
      })),
    };
}

// The forms that wait their turn behind the one of `formId`, the first first.
export async function readWaitingForms(tx, {projectId, formId}) {
  const forms = (await readKeptFeedback(tx, {projectId})).filter(
    form => form.formId && form.formId !== formId,
  );
  if (forms.length === 0) {
    return [];
  }
  const catalog = await readCatalog(tx, {projectId});
  return forms.map(mergeFollower(catalog)).map(settlerOf(catalog));
}

function keptCopyOf({formId, lines, ...form}) {
  const params = {projectId: form.projectId, formId};
  return {
    route: {name: 'FeedbackForm', params},
    snapshot: {...form, lines: lines.map(withoutBlanks)},
  };
}

async function writeWaitingForms(tx, forms, valueOf) {
  for (const [at, part] of chunk(forms, FORMS_AT_ONCE).entries()) {
    await Promise.all(
      part.map(form => writeUnsaved(tx, feedbackFormKey(form), valueOf(form))),
    );
    tx.touched.add('deviceValues');
    if (forms.length > FORMS_AT_ONCE) {
      tx.onProgress?.((at * FORMS_AT_ONCE) / forms.length);
    }
  }
}

// Resolves to the forms, each with a `formId`.
export async function addWaitingForms(tx, forms) {
  const waiting = forms.map(form => ({
    ...form,
    formId: form.formId ?? newId(),
  }));
  await writeWaitingForms(tx, waiting, keptCopyOf);
  return waiting;
}

export const dropWaitingForms = (tx, forms) =>
  writeWaitingForms(tx, forms, () => null);

// The draft and date of a form that closes go on to the rest of its import.
export async function passOnDetails(tx, form) {
  if (form.import_id) {
    const catalog = await readCatalog(tx, form);
    const waiting = await readWaitingForms(tx, {projectId: form.projectId});
    await addWaitingForms(
      tx,
      waiting
        .map(other => withDetailsOf(form, other, catalog))
        .filter((other, at) => other !== waiting[at]),
    );
  }
}

// The files that were brought in for these forms go with the last that uses them.
export async function dropUnusedFiles(tx, forms) {
  for (const id of uniq(forms.flatMap(form => form.added_file_id ?? []))) {
    const users = [
      ...(await readKeptFeedback(tx, forms[0])).filter(
        form => form.fileId === id,
      ),
      ...(await idsWhere(tx, 'sessions', 'fileId', id)),
      ...(await idsWhere(tx, 'notes', 'fileId', id)),
    ];
    if (users.length === 0) {
      await deleteFile(tx, id);
    }
  }
}
