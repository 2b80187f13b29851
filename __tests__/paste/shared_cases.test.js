import fs from 'node:fs';
import path from 'node:path';
import {readPaste} from '../../src/intake/paste/read_paste';
import {CHAPTERS} from '../support/pastes';

// Small pastes with their right results, kept outside the project.
const file = path.join(__dirname, '../../../shared/pastes.json');
const cases = fs.existsSync(file)
  ? JSON.parse(fs.readFileSync(file, 'utf8'))
  : [];

function check({text, sections: names = CHAPTERS, lines: wanted, notInALine}) {
  const sections = names.map((name, index) => ({id: String(index), name}));
  const lines = readPaste(text, {sections}).lines.map(line => ({
    ...line,
    section: names[line.sectionId] ?? null,
    sectionIndex: line.sectionId && Number(line.sectionId),
  }));
  for (const {has, startsWith, ...fields} of wanted) {
    const holding = lines.filter(({summary}) =>
      has ? summary.includes(has) : summary.startsWith(startsWith),
    );
    expect(holding).toContainEqual(expect.objectContaining(fields));
  }
  const said = lines.map(line => `${line.summary}\n${line.comment}`).join('\n');
  expect((notInALine ?? []).filter(words => said.includes(words))).toEqual([]);
}

(cases.length > 0 ? describe : describe.skip)('shared pastes', () => {
  test('each names a result to check', () => {
    expect(cases.filter(({lines}) => lines.length === 0)).toEqual([]);
  });

  for (const paste of cases) {
    test(paste.name, () => check(paste));
  }
});
