import fs from 'node:fs';
import path from 'node:path';
import sortBy from 'lodash/sortBy';
import {squeezeSpaces} from '../../src/intake/paste/lines';
import {readWord} from '../../src/intake/word/read_word';
import {wordRemarks} from '../../src/intake/word/remarks';
import {sourceOf} from './docx';

// Files from real programs, kept outside the project.
const SHARED = path.join(__dirname, '../../../shared');
const testIfThere = fs.existsSync(path.join(SHARED, 'word')) ? test : test.skip;

const bytesOf = name => fs.readFileSync(path.join(SHARED, name));

testIfThere(
  'each file gives the comments that are listed beside it',
  async () => {
    const names = fs
      .readdirSync(path.join(SHARED, 'word'))
      .filter(name => name.endsWith('.docx'));
    expect(names.length).toBeGreaterThan(0);
    for (const name of names) {
      const {comments} = await readWord(sourceOf(bytesOf(`word/${name}`)));
      const found = comments.map(
        ({author, text, passage, replyTo, isResolved}) => ({
          author,
          text: squeezeSpaces(text),
          passage,
          replyTo: replyTo?.text ?? null,
          resolved: isResolved,
        }),
      );
      const listed = JSON.parse(
        bytesOf(`word/${name.replace('.docx', '.json')}`),
      );
      expect(sortBy(found, 'text')).toEqual(sortBy(listed, 'text'));
    }
  },
);

testIfThere(
  'a manuscript’s comments go to its chapters, added or not',
  async () => {
    const file = await readWord(
      sourceOf(bytesOf('novel/draft2_reader_c.docx')),
    );
    const names = String(bytesOf('novel/contents.txt')).trim().split('\n');
    const listed = JSON.parse(bytesOf('novel/draft2_reader_c.json'));
    for (const sections of [names.map(name => ({id: name, name})), []]) {
      expect(
        wordRemarks(file, sections).remarks.map(
          ({summary, sectionIds, missing}) => [
            summary,
            ...sectionIds,
            ...missing,
          ],
        ),
      ).toEqual(listed.map(({text, section}) => [text, section]));
    }
  },
);
