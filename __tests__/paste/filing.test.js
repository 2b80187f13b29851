import {fileRemarks} from '../../src/intake/filing';
import {answerReader} from '../../src/intake/paste/read_paste';
import {asSections} from '../support/pastes';

const NAMES = [
  '1. Mill',
  '2. Frost',
  '3. Low Tide',
  '4. 1987',
  '5. Salt; Smoke',
  '***',
];
const sections = asSections(NAMES);

function placeOf(remark, sectionId) {
  const [{sectionIds, missing}] = fileRemarks(
    [{summary: 'Unlike ch 5.', ...remark}],
    sections,
    sectionId,
  );
  return [...sectionIds.map(id => NAMES.indexOf(id) + 1), ...missing];
}

test.each([
  ['Ch 3', [3]],
  [' 3 ', [3]],
  ['2-4', [2, 3, 4]],
  ['1, 3', [1, 3]],
  ['Chapter 2; Chapter 4', [2, 4]],
  ['low tide', [3]],
  ['Mill, Frost', [1, 2]],
  ['1987', [4]],
  ['Salt; Smoke', [5]],
  ['9', ['Chapter 9']],
  ['9. The Coda', ['9. The Coda']],
  ['Frost; The Coda', [2, 'The Coda']],
  ['Глава', ['Глава']],
  ['General', [5]],
  ['N/A', [5]],
  [
    ['***', 'General', 'Chapters 2-4'],
    [6, 'General', 'Chapters 2-4'],
  ],
  [[], []],
])('the cell %j means %j', (sectionNames, place) => {
  expect(placeOf({sectionNames})).toEqual(place);
});

test.each([
  ['What did you think of Chapter 3?', [3]],
  ['Were chapters 1-2 too slow?', [1, 2]],
  ['And the epilogue?', ['Epilogue']],
  ['Anything else?', [5]],
])('an answer to %j is about %j', (about, place) => {
  expect(placeOf({about})).toEqual(place);
});

test('a cell outranks a heading, then the writer’s choice, then a mention', () => {
  expect(placeOf({sectionNames: '1', about: 'Ch 2'}, NAMES[2])).toEqual([1]);
  expect(placeOf({about: 'Ch 2'}, NAMES[2])).toEqual([2]);
  expect(placeOf({}, NAMES[2])).toEqual([3]);
  expect(placeOf({summary: 'As in chapter 31.'})).toEqual([]);
});

test('a written answer gives points, with no greeting or speakers taken out', () => {
  expect(
    answerReader(sections)(
      'Thanks,\nAunt: fun\nAunt: loud\n- Ch 2: typo on p. 9',
    ),
  ).toEqual([
    {summary: 'Thanks,'},
    {summary: 'Aunt: fun'},
    {summary: 'Aunt: loud'},
    {summary: 'Ch 2: typo on p. 9', about: 'Ch 2', location: 'p. 9'},
  ]);
});
