import fc from 'fast-check';
import range from 'lodash/range';
import Papa from 'papaparse';
import {v7 as newId} from 'uuid';
import {readCatalog} from '../../src/db/catalog';
import {patchRows} from '../../src/db/core/write';
import {writeProjectCsv} from '../../src/db/export';
import {addFile, deleteFile} from '../../src/db/files';
import {addFixes} from '../../src/db/fixes';
import {deleteNotes, setNotesStatus, updateNotes} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {deleteReader} from '../../src/db/readers';
import {moveSection} from '../../src/db/sections';
import {cleanText} from '../../src/rules/text';
import {fixesIn, listIn, unguarded} from '../../src/wording/csv_notes';
import {openNovel} from '../support/novel';

function parse(csv) {
  const {data, errors} = Papa.parse(csv, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

async function readProjectCsv(tx, {projectId}) {
  const parts = [];
  await writeProjectCsv(tx, {projectId, write: part => parts.push(part)});
  return parts.join('');
}

const exported = async novel => parse(await novel.read(readProjectCsv));

const A_TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]{12}Z$/);

test('a project with no notes is a byte-order mark and the headings', async () => {
  const novel = await openNovel({sections: ['One']});
  const csv = await novel.read(readProjectCsv);
  expect([...Buffer.from(csv).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csv.slice(1)).toBe(
    'Project,Section,Draft,Reader,Summary,Comment,Tags,Priority,Flagged,Status,File,Location,' +
      "Received,Completed,Updated,Note ID,Feedback ID,Praise,Won't change,My fix,Also in\r\n",
  );
});

test('a row holds every field, and a dead reference is empty', async () => {
  const novel = await openNovel({sections: ['One'], drafts: ['First']});
  const {projectId, run} = novel;
  const fileId = newId();
  await run(tx =>
    addFile(tx, {
      id: fileId,
      projectId,
      kind: 'feedback',
      name: 'a.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1,
      localPath: 'a',
    }),
  );
  const line = {
    summary: 'It’s “flat”, Zoë\nand "slow"',
    comment: 'More',
    location: 'p. 4',
    priority: 'high',
    section: 'One',
    tags: ['POV', 'a; b'],
  };
  const sessionId = await novel.add('Reader A', [line], {
    draft: 'First',
    fileId,
  });
  const ids = await novel.noteIds();
  await run(tx => updateNotes(tx, ids, {flagged: true}));
  await run(tx => setNotesStatus(tx, ids, 'complete'));
  expect(await exported(novel)).toEqual([
    {
      Project: 'Novel',
      Section: 'One',
      Draft: 'First',
      Reader: 'Reader A',
      Summary: line.summary,
      Comment: 'More',
      Tags: '"a; b"; POV',
      Priority: 'high',
      Flagged: 'yes',
      Status: 'complete',
      File: 'a.pdf',
      Location: 'p. 4',
      Received: '2027-01-06',
      Completed: A_TIME,
      Updated: A_TIME,
      'Note ID': ids[0],
      'Feedback ID': sessionId,
      Praise: 'no',
      "Won't change": 'no',
      'My fix': '',
      'Also in': '',
    },
  ]);
  await run(tx => deleteFile(tx, fileId));
  await run(tx => deleteReader(tx, novel.ids['Reader A']));
  expect(await exported(novel)).toMatchObject([{File: '', Reader: ''}]);
});

test('names are as stored, also where two sections share one', async () => {
  const novel = await openNovel({sections: ['One', 'Two']});
  await novel.add('Reader A', [{summary: 'Slow', section: 'Two'}]);
  await novel.run(tx =>
    patchRows(tx, 'sections', [novel.ids.Two], {name: 'One'}),
  );
  expect(parse(await novel.read(readProjectCsv))).toMatchObject([
    {Section: 'One'},
  ]);
});

test('praise, a decision and a tag’s fix are in the last columns', async () => {
  const novel = await openNovel();
  await novel.add(null, [{tags: ['pacing', 'voice']}, {praise: true}]);
  const ids = await novel.noteIds();
  await novel.run(tx => setNotesStatus(tx, ids, 'declined'));
  const [pacing] = (await novel.read(readCatalog)).tag;
  await novel.run(tx =>
    patchRows(tx, 'tags', pacing.rowIds, {fix: 'Cut ten pages'}),
  );
  expect(await exported(novel)).toMatchObject([
    {Praise: 'no', "Won't change": 'yes', 'My fix': 'pacing: Cut ten pages'},
    {Praise: 'yes', "Won't change": 'no', 'My fix': ''},
  ]);
});

test.each(['-1', '＝1+1', '=1\r\nmore'])(
  '%j is a formula in no column',
  async text => {
    const novel = await openNovel({title: text});
    await novel.add(text, [
      {summary: text, comment: text, location: text, tags: [text]},
    ]);
    const [row] = await exported(novel);
    for (const column of [
      'Project',
      'Reader',
      'Summary',
      'Comment',
      'Location',
    ]) {
      expect(row[column]).toBe(`'${text}`);
    }
    expect(row.Tags).toMatch(/^['"]/);
  },
);

test('namesake readers and projects are told apart', async () => {
  const novel = await openNovel();
  const {db, projectId: parentId} = novel;
  for (const summary of ['First', 'Second']) {
    const part = await openNovel({db, parentId, title: 'Part'});
    await part.add('Reader A', [{summary}]);
  }
  expect(await exported(novel)).toMatchObject([
    {Project: 'Part', Reader: 'Reader A', Summary: 'First'},
    {Project: 'Part (2)', Reader: 'Reader A (2)', Summary: 'Second'},
  ]);
});

test('a note’s further sections and its tags’ fixes read back', async () => {
  const novel = await openNovel({
    sections: ['One', 'Two; or Three', 'Four'],
    drafts: ['Draft (old)', 'New'],
  });
  const {ids, projectId} = novel;
  const tags = ['pace', 'pace (end)'];
  const alsoIn = [ids['Two; or Three'], ids.Four];
  await novel.add(null, [{section: 'One', alsoIn, tags}], {draft: 'New'});
  const fixes = [
    {tag: 'pace', draft: 'Draft (old)', text: 'Cut it'},
    {tag: 'pace', text: 'Trim:\n- the ferry\npace: again'},
    {tag: 'pace (end)', text: 'End sooner'},
  ];
  const wanted = fixes.map(fix => ({...fix, draftId: ids[fix.draft]}));
  await novel.run(tx => addFixes(tx, projectId, wanted));
  const [row, ...others] = await exported(novel);
  expect(others).toEqual([]);
  expect([row.Section, ...listIn(row['Also in'])]).toEqual([
    'One',
    'Two; or Three',
    'Four',
  ]);
  expect(fixesIn(unguarded(row['My fix']), listIn(row.Tags))).toEqual(fixes);
});

test('rows follow the manuscript, then each live subproject', async () => {
  const novel = await openNovel({sections: ['One', 'Two']});
  const {db, projectId: parentId, run} = novel;
  const part = await openNovel({db, parentId, title: 'Part'});
  const cut = await openNovel({db, parentId, title: 'Cut'});
  const other = await openNovel({db, title: 'Other'});
  for (const project of [part, cut, other]) {
    await project.add(null, [{summary: 'Elsewhere'}]);
  }
  await novel.add(null, [
    {summary: 'Loose'},
    {summary: 'Minor', section: 'One'},
    {summary: 'Major', section: 'One', priority: 'high'},
    {summary: 'Deleted', section: 'Two'},
    {summary: 'Moved up', section: 'Two'},
  ]);
  await run(tx => moveSection(tx, parentId, novel.ids.Two, 0));
  const [deleted] = await novel.noteIds();
  await run(tx => deleteNotes(tx, [deleted]));
  await run(tx => deleteProject(tx, cut.projectId));
  expect(
    (await exported(novel)).map(row => `${row.Project}: ${row.Summary}`),
  ).toEqual([
    'Novel: Moved up',
    'Novel: Major',
    'Novel: Minor',
    'Novel: Loose',
    'Part: Elsewhere',
  ]);
});

test.each([400, 645])(
  '%i notes come once each, in small parts',
  async count => {
    const novel = await openNovel();
    await novel.add(
      null,
      range(count).map(n => ({
        summary: `Point ${n}`,
        priority: ['low', 'none', 'high'][n % 3],
      })),
    );
    const ids = await novel.noteIds();
    await novel.run(tx => setNotesStatus(tx, ids.slice(100, 300), 'complete'));
    const parts = [];
    await novel.read(writeProjectCsv, {write: part => parts.push(part)});
    expect(parse(parts.join('')).map(row => row['Note ID'])).toEqual(
      await novel.noteIds(),
    );
    const lines = parts.map(part => part.split('\r\n').length - 1);
    expect(Math.max(...lines)).toBe(200);
  },
);

test('any text reads back the same, the formula guard aside', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'",;\r\n\t =+-@\'\ufeff'),
    fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
  );
  const text = fc.string({unit, maxLength: 20}).map(cleanText);
  const line = fc.record({
    summary: text.filter(Boolean),
    comment: text,
    location: text,
  });
  const guarded = cell =>
    cell.replace(/(?<=^|[;\t\r\n][\s"]*)[-=+@＝＋－＠]/g, sign => `'${sign}`);
  return fc.assert(
    fc.asyncProperty(fc.array(line), async lines => {
      const novel = await openNovel();
      await novel.add(null, lines);
      expect(await exported(novel)).toMatchObject(
        lines.map(({summary, comment, location}) => ({
          Summary: guarded(summary),
          Comment: guarded(comment),
          Location: guarded(location),
        })),
      );
    }),
    {seed: 4, numRuns: 30},
  );
});
