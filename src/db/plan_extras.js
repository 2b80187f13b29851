import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import {STATE} from '../rules/note_states';
import {LIST} from './core/rows';
import {latestFixes, readFixes} from './fixes';
import {countNotes, forEachValue} from './note_view';

// By section's `num`, the fixes of the tags that have open notes there, the
// most raised first.
export async function readFixesIn(tx, {catalog, conditions}, nums) {
  const fixes = await readFixes(tx, catalog);
  const tags = catalog.tag.filter(({id}) => fixes.get(id).length > 0);
  if (tags.length === 0) {
    return {};
  }
  const {where, params} = conditions({section: []});
  const rows = await tx.all(
    ...forEachValue(
      'section',
      [...params, JSON.stringify(tags.map(({id}) => id))],
      table => `SELECT project, section, tag, count(*) AS notes FROM (
        SELECT project, section, note FROM ${table}
        WHERE section IN (${nums}) AND state = ${STATE.open} AND ${where}) p
      CROSS JOIN (SELECT note, tag FROM taggings) USING (note) WHERE +tag IN ${LIST}
      GROUP BY section, project, tag`,
    ),
  );
  const tagOf = keyBy(tags, 'id');
  const projects = keyBy(catalog.projects, 'num');
  return mapValues(groupBy(rows, 'section'), own =>
    uniqBy(
      orderBy(own, 'notes', 'desc'),
      row => `${row.project} ${row.tag}`,
    ).flatMap(({project, tag}) =>
      latestFixes(fixes.get(tag))
        .filter(fix => fix.projectId === projects[project].id)
        .map(({earlier, text}) => ({tag: tagOf[tag].name, earlier, text})),
    ),
  );
}

// The open notes on the drafts before those filtered for.
export async function readOlder(tx, {catalog, filters, conditions}) {
  const chosen = groupBy(
    catalog.draft.filter(({id}) => filters.draft.includes(id)),
    'projectId',
  );
  const draftIds = catalog.draft
    .filter(({projectId, number}) => number < chosen[projectId]?.[0].number)
    .map(({id}) => id);
  const open =
    draftIds.length > 0 &&
    (await countNotes(tx, conditions({draft: draftIds, status: 'open'})));
  return open ? {open, draftIds} : null;
}
