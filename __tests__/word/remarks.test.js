import fc from 'fast-check';
import {markOf} from '../../src/intake/word/marks';
import {readWord} from '../../src/intake/word/read_word';
import {wordRemarks} from '../../src/intake/word/remarks';
import {fieldProblem} from '../../src/wording/field_problem';
import {docx, marked, p, sourceOf} from './docx';

const PASSAGE = 'The rain kept on.';
const FIRST = {
  author: 'Reader A',
  date: '2026-03-01T10:00:00Z',
  passage: PASSAGE,
};

// The remarks of comments that all mark one passage.
async function remarksOf(comments, {threads = false, passage = PASSAGE} = {}) {
  const file = docx({
    threads,
    body: [p(marked([...comments.keys()], passage))],
    comments: comments.map((one, id) => ({
      id,
      ...(one.text === undefined ? {text: one} : one),
    })),
  });
  return wordRemarks(await readWord(sourceOf(file)), []).remarks;
}

const marksOf = ({mark, formerMarks}) => [mark, ...formerMarks];

test('a remark shows what it answers and marks, and an empty one is set aside', async () => {
  const comments = ['Too wet?', {text: 'No.\nKeep it.', parent: 0}, ''];
  expect(await remarksOf(comments, {threads: true})).toMatchObject([
    {summary: 'Too wet?', mark: markOf({...FIRST, text: 'Too wet?'})},
    {
      summary: 'No. Keep it.',
      comment: `In reply to Reader A: “Too wet?”\n\nOn: “${PASSAGE}”`,
    },
    {aside: 'empty'},
  ]);
});

describe('Google Docs', () => {
  const reacted = (...names) =>
    [
      'Too wet.',
      `${names.length} total reaction${names.length > 1 ? 's' : ''}`,
      ...names.map(name => `${name} reacted with 👍 at 2026-03-02 10:14 AM`),
    ].join('\n');

  test('a reaction is no note, and leaves a comment known, also as 0.2.0 marked it', async () => {
    const [remark] = await remarksOf([reacted('Reader B', 'Reader C')]);
    expect(remark).toMatchObject({
      summary: 'Too wet.',
      mark: markOf({...FIRST, text: 'Too wet.'}),
    });
    for (const text of [reacted('Reader B'), reacted('Reader B', 'Reader C')]) {
      expect(marksOf(remark)).toContain(markOf({...FIRST, text}));
    }
  });

  test.each([false, true])(
    'a resolved thread is set aside, and new once reopened (threads: %s)',
    async threads => {
      const thread = (...texts) =>
        remarksOf(['Too wet.', ...texts.map(text => ({text, parent: 0}))], {
          threads,
        });
      const [open] = await thread();
      const resolved = await thread('Yes.', '_Marked as resolved_');
      const reopened = await thread(
        '_Marked as resolved_',
        '_Re-opened_\nStill wet.',
      );
      expect(resolved.map(remark => remark.aside)).toEqual([
        'resolved',
        'resolved',
      ]);
      expect(marksOf(resolved[0])).toContain(open.mark);
      expect(reopened.map(remark => remark.aside ?? remark.summary)).toEqual([
        'Too wet.',
        'Still wet.',
      ]);
      expect(marksOf(reopened[0])).not.toContain(resolved[0].mark);
    },
  );
});

test('a comment can be saved and loses no character, however long it is', async () => {
  const pieces = [
    'word ',
    'End. ',
    '\n',
    '😀',
    '👨‍👩‍👧'.repeat(40),
    'x'.repeat(400),
    'é',
  ];
  const text = fc
    .array(fc.constantFrom(...pieces), {maxLength: 120, size: 'max'})
    .map(some => `A${some.join('')}`.trim());
  await fc.assert(
    fc.asyncProperty(text, text, async (said, passage) => {
      const remarks = await remarksOf([said], {passage});
      for (const {summary, comment} of remarks) {
        expect(fieldProblem('notes', 'summary', summary)).toBeFalsy();
        expect(fieldProblem('notes', 'comment', comment)).toBeFalsy();
      }
      const kept = remarks.map(
        one => one.summary + one.comment.split('On: “')[0],
      );
      expect(kept.join('').replace(/\s/g, '')).toBe(said.replace(/\s/g, ''));
      expect(remarks.filter(remark => !remark.isRest)).toHaveLength(1);
    }),
    {seed: 1, numRuns: 30},
  );
});
