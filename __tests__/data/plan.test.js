import {readPlan} from '../../src/db/plan';
import {planText} from '../../src/wording/plan_text';
import {openNovel} from '../support/novel';

async function novelWithTwoReaders() {
  const novel = await openNovel({sections: ['Opening', 'Close']});
  await novel.add('The editor', [
    {summary: 'Abrupt', section: 'Close', tags: ['ending']},
  ]);
  await novel.add('A neighbour', [
    {summary: 'Slow', section: 'Opening', priority: 'high', location: 'p. 2'},
    {summary: 'Vivid', praise: true},
  ]);
  const text = async (view, withNames = false) =>
    planText(await novel.read(readPlan, view), {withNames});
  return {...novel, text};
}

test('a reader keeps their number under a filter, in the line on filters too', async () => {
  const {text, ids} = await novelWithTwoReaders();
  const filters = {reader: [ids['A neighbour']], priority: 'high'};
  const opening = name => `Novel: revision plan
From 1 reader.
Filtered by reader: ${name}; priority: High.

OPEN NOTES

Opening
- Slow (${name}; p. 2; High priority)`;
  expect(await text({filters})).toBe(opening('Reader 2'));
  expect(await text({filters}, true)).toBe(opening('A neighbour'));
});

test('the status filter leaves the other lists out', async () => {
  const {text} = await novelWithTwoReaders();
  const plan = await text({filters: {status: 'praise'}});
  expect(plan).toContain('WHAT WORKS\n\nNo section\n- Vivid (Reader 2)');
  expect(plan).not.toMatch(/Slow|Abrupt/);
});

test('a preview holds the first notes of the manuscript', async () => {
  const {read} = await novelWithTwoReaders();
  expect((await read(readPlan, {limit: 1})).open).toMatchObject({
    shown: 2,
    notes: [{summary: 'Slow'}],
  });
});
