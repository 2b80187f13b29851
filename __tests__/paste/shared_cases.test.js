import fs from 'node:fs';
import path from 'node:path';
import {fileRemarks} from '../../src/intake/filing';
import {pasteRemarks} from '../../src/intake/paste/read_paste';
import {CHAPTERS} from '../support/pastes';

// Small pastes with their right results, kept outside the project.
const SHARED = path.join(__dirname, '../../../shared');
const testIfThere = fs.existsSync(path.join(SHARED, 'pastes.json'))
  ? test
  : test.skip;

const textOf = name => fs.readFileSync(path.join(SHARED, name), 'utf8');

function check({text, sections: names = CHAPTERS, lines: wanted, notInALine}) {
  const sections = names.map((name, id) => ({id, name}));
  const lines = fileRemarks(pasteRemarks(text, {sections}).remarks, sections)
    .filter(line => !line.aside)
    .map(line => ({
      ...line,
      reader: line.author,
      sections: line.sectionIds.map(id => names[id]),
      section: names[line.sectionIds[0]] ?? null,
      sectionIndex: line.sectionIds[0],
    }));
  for (const {has = '', startsWith = '', ...fields} of wanted) {
    expect(
      lines.filter(
        ({summary}) => summary.includes(has) && summary.startsWith(startsWith),
      ),
    ).toContainEqual(expect.objectContaining(fields));
  }
  const said = lines.map(line => `${line.summary}\n${line.comment}`).join('\n');
  expect((notInALine ?? []).filter(words => said.includes(words))).toEqual([]);
}

testIfThere('each paste gives the lines that are listed for it', () => {
  JSON.parse(textOf('pastes.json')).forEach(check);
});

testIfThere.each(['minutes', 'call_chat', 'phone_chat'])(
  'each note of %s has its reader',
  name => {
    const {notes, notInANote} = JSON.parse(textOf(`groups/${name}.json`));
    check({
      text: textOf(`groups/${name}.txt`),
      lines: notes,
      notInALine: notInANote,
    });
  },
);
