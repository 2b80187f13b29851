import {v7 as newId} from 'uuid';
import {joinFix, splitFix} from '../utils/fix_pieces';
import {readCatalog, tagRowsOf} from './catalog';
import {saveFormEdits} from './core/form_edits';
import {saveRows} from './core/write';

// The fixes to show for a tag, as `{rowId, fix, owner}`. Each subproject keeps
// its own, under its title as `owner`. A tag with none gets one blank.
export async function readFixes(tx, {tag, ...scope}) {
  const {projects} = await readCatalog(tx, scope);
  const projectIds = projects.map(project => project.id);
  const rows = (await tagRowsOf(tx, projectIds)).filter(row => row.key === tag);
  const fixes = projects.flatMap(({id, title}) => {
    const own = rows.filter(row => row.projectId === id);
    const fix = joinFix(own.map(row => row.fix));
    const owner = id === scope.projectId ? null : title;
    return own.length > 0 ? [{rowId: own[0].id, fix, owner}] : [];
  });
  const written = fixes.filter(({fix}) => fix !== '');
  return written.length > 0 ? written : fixes.slice(0, 1);
}

// The fix of the tag that a row is part of, with the rows that hold it.
export async function readFix(tx, {rowId}) {
  const [{projectId, key} = {}] = await tx.all(
    'SELECT projectId, key FROM tags WHERE id = ?',
    [rowId],
  );
  const rows = (await tagRowsOf(tx, [projectId])).filter(
    row => row.key === key,
  );
  return rows.length > 0
    ? {rows, fix: joinFix(rows.map(row => row.fix))}
    : null;
}

// `rows` are as `readFix` gave them, so a text that came in since is kept.
export async function saveFix(tx, rows, text) {
  const pieces = splitFix(text);
  const edits = rows.map((row, index) => {
    const fix = pieces[index] ?? '';
    return {id: row.id, seen: row, changes: fix === row.fix ? {} : {fix}};
  });
  await saveFormEdits(tx, 'tags', edits);
  const [{id: mergedInto, projectId, name, color}] = rows;
  await saveRows(
    tx,
    'tags',
    pieces
      .slice(rows.length)
      .map(fix => ({id: newId(), projectId, name, color, fix, mergedInto})),
  );
}
