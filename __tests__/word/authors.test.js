import fc from 'fast-check';
import {sortByAuthor} from '../../src/intake/word/authors';
import {linesOf} from '../../src/intake/word/comment_lines';
import {markOf} from '../../src/intake/word/marks';
import {fieldProblem} from '../../src/wording/field_problem';

const comment = (text, more) => ({
  author: 'Reader A',
  date: '2026-03-01T10:00:00Z',
  text,
  passage: 'The rain kept on.',
  paragraph: 0,
  ...more,
});

const sort = (comments, earlier = []) =>
  sortByAuthor({comments, chapters: [], earlier, draftId: 'one'});

const imported = (comments, more) =>
  sort(comments).map(({name, importedComments}) => ({
    readerName: name,
    draftId: 'one',
    importedComments,
    ...more,
  }));

const summaries = authors =>
  authors.flatMap(({lines}) => lines.map(line => line.summary));

describe('a comment’s lines', () => {
  test('show what it answers and what it marks', () => {
    const replyTo = {author: 'Reader B', text: 'Too wet?'};
    expect(linesOf(comment('No.\nKeep it.', {replyTo}), [])).toEqual([
      {
        summary: 'No. Keep it.',
        comment: 'In reply to Reader B: “Too wet?”\n\nOn: “The rain kept on.”',
        sectionId: null,
      },
    ]);
  });

  test('are set aside if it is resolved or empty', () => {
    const [{lines}] = sort([
      comment('Done.', {isResolved: true}),
      comment(''),
      comment('Live.'),
    ]);
    expect(lines.map(line => line.aside)).toEqual([
      'resolved',
      'empty',
      undefined,
    ]);
  });

  test('can be saved and lose no character, however long it is', () => {
    const text = fc
      .array(
        fc.constantFrom(
          'word ',
          'End. ',
          '\n',
          '😀',
          '👨‍👩‍👧'.repeat(40),
          'x'.repeat(400),
          'é',
        ),
        {minLength: 1, maxLength: 120, size: 'max'},
      )
      .map(pieces => `A${pieces.join('')}`.trim());
    fc.assert(
      fc.property(text, text, (said, passage) => {
        const lines = linesOf(
          comment(said, {passage, replyTo: {author: 'B', text: passage}}),
          [],
        );
        for (const line of lines) {
          expect(fieldProblem('notes', 'summary', line.summary)).toBeFalsy();
          expect(fieldProblem('notes', 'comment', line.comment)).toBeFalsy();
        }
        const kept = lines.map(
          line => line.summary + line.comment.split('In reply to')[0],
        );
        expect(kept.join('').replace(/\s/g, '')).toBe(said.replace(/\s/g, ''));
      }),
      {seed: 1, numRuns: 60},
    );
  });
});

test('authors come in the order of their first comment, whatever their case', () => {
  const authors = sort(
    ['Reader B', '7', 'reader b', ''].map(author => comment('Hm.', {author})),
  );
  expect(authors.map(({name, fresh}) => [name, fresh])).toEqual([
    ['Reader B', 2],
    ['7', 1],
    ['', 1],
  ]);
});

describe('a later copy', () => {
  const first = [comment('Slow.'), comment('typo', {passage: 'teh'})];

  test('adds only what is new, even a remark that was made before', () => {
    const again = comment('typo', {passage: 'adn'});
    const [author] = sort([again, ...first, comment('New.')], imported(first));
    expect(author).toMatchObject({fresh: 2, known: 2});
    expect(author.lines.map(line => line.comment)).toEqual([
      'On: “adn”',
      'On: “The rain kept on.”',
    ]);
  });

  test.each([
    ['an edited passage', {passage: 'Rain.'}],
    ['a changed date', {date: '2026-03-01T11:00:00Z'}],
    ['no date', {date: ''}],
  ])('knows a comment with %s', (_, change) => {
    expect(
      summaries(sort([comment('Slow.', change)], imported(first))),
    ).toEqual([]);
  });

  test('of another draft keeps a remark that is made again', () => {
    const earlier = imported(first, {draftId: 'older'});
    const later = [first[1], comment('Slow.', {date: '2026-09-01T10:00:00Z'})];
    expect(summaries(sort(later, earlier))).toEqual(['Slow.']);
  });

  describe('without personal details', () => {
    const unnamed = text => comment(text, {author: 'Author', date: ''});
    const own = ['Slow.', 'Who?', 'typo'].map(unnamed);
    const earlier = imported(own, {readerName: 'Reader B'});

    test('goes to the reader who was named last time', () => {
      expect(sort([...own, unnamed('New.')], earlier)).toMatchObject([
        {name: 'Reader B', fresh: 1},
      ]);
    });

    test('is not mistaken for another reader’s file', () => {
      expect(sort(['typo', 'Nice.'].map(unnamed), earlier)).toMatchObject([
        {name: 'Author', fresh: 2},
      ]);
    });
  });
});

test('marks stay as they were stored', () => {
  expect(markOf(comment('Slow.'))).toBe('1w4y20u.19quws9.17uk1ua');
});
