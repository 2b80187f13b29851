import {readAgreement} from '../../src/db/agreement';
import {setNotesStatus} from '../../src/db/notes';
import {splitOverflow} from '../../src/intake/paste/overflow';
import {cardsOf, mapOf} from '../support/answers';
import {openNovel} from '../support/novel';
import {recountCards, recountMap} from '../support/recount';
import {works} from '../support/shared_works';

const withWorks = works.length > 0 ? test : test.skip;

withWorks(
  'on each sample work, every card and map cell equals a recount',
  async () => {
    for (const work of works) {
      const novel = await openNovel({sections: work.sections});
      const notes = [];
      for (const {reader, notes: labelled} of work.feedback) {
        await novel.add(
          reader,
          labelled.map(note => {
            const {summary, overflow} = splitOverflow(note.summary);
            return {...note, summary, comment: overflow};
          }),
        );
        for (const {summary, section, tags} of labelled) {
          notes.push({
            summary: splitOverflow(summary).summary.trim(),
            reader: novel.ids[reader],
            draft: null,
            priority: 'none',
            sections: section ? [novel.ids[section]] : [],
            tags: [...new Set(tags)],
            status: notes.length % 3 === 0 ? 'complete' : 'open',
          });
        }
      }
      const entered = (await novel.noteIds()).sort();
      await novel.run(tx =>
        setNotesStatus(
          tx,
          entered.filter((_, index) => notes[index].status === 'complete'),
          'complete',
        ),
      );

      const book = {
        sections: work.sections.map(name => novel.ids[name]),
        drafts: [],
        feedback: [],
        bounds: {},
        fixes: {},
        notes,
      };
      const agreement = await novel.read(readAgreement, {isWhole: true});
      expect(entered).toHaveLength(notes.length);
      expect(cardsOf(agreement)).toEqual(recountCards(book));
      expect(mapOf(agreement)).toEqual(recountMap(book));
    }
  },
);
