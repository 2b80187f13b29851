import {openNovel} from '../support/novel';
import {openDevices, syncInTurn} from './device';

// Two devices that hold one novel, in which Readers A and B each left a note.
export async function shareNovel(server, options) {
  const devices = await openDevices(server, 2, options);
  const [a, b] = devices;
  const novel = await openNovel({
    db: a.db,
    sections: ['1', '2', '3'],
    drafts: ['First', 'Second'],
  });
  for (const [letter, section] of ['A1', 'B2']) {
    const line = {summary: letter, section, tags: ['pacing']};
    await novel.add(`Reader ${letter}`, [line], {draft: 'First'});
  }
  await syncInTurn(a, b);
  const [noteA, noteB] = await a.rows('notes');
  const {ids, projectId} = novel;
  return {a, b, novel, ids, projectId, noteA, noteB, account: devices.account};
}
