import uniqBy from 'lodash/uniqBy';
import {v7 as newId} from 'uuid';
import {nameKey} from '../rules/text';
import {readCatalog} from './catalog';
import {readMerges} from './merges';
import {followTags} from './tags';
import {readUnsavedRoutes, writeUnsaved} from './unsaved';

// A form edits a saved feedback, waits its turn after an import, or is the
// project's new one.
export const feedbackFormKey = ({projectId, sessionId, formId}) =>
  `feedback:${sessionId ?? formId ?? projectId}`;

export async function readKeptFeedback(tx, {projectId}) {
  const rows = await tx.all(
    `SELECT json -> 'snapshot' AS snapshot FROM deviceValues
    WHERE key GLOB 'unsaved:feedback:*' AND json ->> '$.route.params.projectId' = ?`,
    [projectId],
  );
  return rows.map(row => JSON.parse(row.snapshot));
}

// The params of the forms that wait their turn, the first first.
export async function readWaitingForms(tx, {projectId}) {
  return (await readUnsavedRoutes(tx, {projectId}))
    .map(route => route.params)
    .filter(params => params.formId && params.projectId === projectId);
}

async function writeWaitingForm(tx, params, form) {
  await writeUnsaved(tx, feedbackFormKey(params), form);
  tx.touched.add('deviceValues');
}

export async function addWaitingForm(tx, snapshot) {
  const params = {projectId: snapshot.projectId, formId: newId()};
  await writeWaitingForm(tx, params, {
    route: {name: 'FeedbackForm', params},
    snapshot,
  });
  return params;
}

export const dropWaitingForm = (tx, params) =>
  writeWaitingForm(tx, params, null);

// Resolves to a function that gives a form's values, or its original, with each
// reader, draft, section and tag as merges and renames have left it. With
// `dropsDeleted`, one that has been deleted becomes none.
export async function followMerges(
  tx,
  {projectId, tag_ids = []},
  {dropsDeleted} = {},
) {
  const catalog = await readCatalog(tx, {projectId});
  const follow = {tag: await followTags(tx, tag_ids)};
  for (const facet of ['reader', 'draft', 'section']) {
    const homeOf = await readMerges(tx, `${facet}s`);
    const live = new Set(catalog[facet].map(entry => entry.id));
    follow[facet] = id => {
      const home = homeOf(id ?? null);
      return dropsDeleted && !live.has(home) ? null : home;
    };
  }
  return feedback =>
    feedback && {
      ...feedback,
      readerId: follow.reader(feedback.readerId),
      draftId: follow.draft(feedback.draftId),
      sectionId: follow.section(feedback.sectionId),
      lines: feedback.lines.map(line => ({
        ...line,
        sectionId: follow.section(line.sectionId),
        tags: uniqBy(
          (line.tags ?? []).map(name => follow.tag(name)),
          nameKey,
        ),
      })),
    };
}
