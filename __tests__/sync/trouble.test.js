import {join} from 'node:path';
import omit from 'lodash/omit';
import times from 'lodash/times';
import {openDatabase} from '../../src/db/core/open';
import {deleteFeedback} from '../../src/db/feedback';
import {deleteNotes} from '../../src/db/notes';
import {nodeDriver} from '../support/database';
import {makeTempDir, removeDir} from '../support/server';
import {
  addNotes,
  openDevice,
  addProject,
  onPush,
  openDevices,
  plainNetwork,
  serverForTests,
  shownNotes,
  syncInTurn,
} from './device';

const server = serverForTests();

test('a long queue on a slow link gets through while another device keeps editing', async () => {
  const [slow, busy] = await openDevices(server, 2);
  const [id] = (await addProject(busy, ['Busy'])).noteIds;
  await addProject(slow, times(600, String));
  let overtaken = 0;
  // The other device sends an edit in the time that 100 items take to travel.
  slow.network = onPush(async (request, deliver) => {
    if (request.data.items.length >= 100) {
      overtaken += 1;
      expect(overtaken).toBeLessThan(20);
      await busy.edit('notes', id, {location: `p. ${overtaken}`});
      await busy.sync();
    }
    return deliver(request);
  });
  await syncInTurn(slow, busy, slow);
  expect(await shownNotes(busy)).toHaveLength(601);
  expect(await slow.dump()).toEqual(await busy.dump());
});

test('a backend of release 0.1.0 is sent nothing, and gets it all once upgraded', async () => {
  const [a, b] = await openDevices(server, 2);
  await addProject(a, ['One']);
  const urls = [];
  // That release ignores the parameter.
  a.network = (request, deliver) => {
    urls.push(request.url);
    return deliver({...request, params: omit(request.params, 'version')});
  };
  await expect(a.sync()).rejects.toMatchObject({code: 'older_backend'});
  expect(urls).toEqual(['/sync/pull']);

  a.network = plainNetwork;
  await syncInTurn(a, b);
  expect(await shownNotes(b)).toEqual(['One']);
});

test('a device that was put back to an earlier copy of itself undoes nothing', async () => {
  const devices = await openDevices(server, 2);
  const [a, b] = devices;
  const {projectId, noteIds} = await addProject(a, ['One', 'Two']);
  await syncInTurn(a, b);
  await a.edit('notes', noteIds[0], {comment: 'First', flagged: true});
  await a.edit('notes', noteIds[1], {comment: 'Deleted later'});
  const sessionId = await addNotes(a, projectId, ['Deleted later too']);
  const folder = makeTempDir();
  const copy = join(folder, 'copy.sqlite');
  await a.db.writeQuietly(tx => tx.all('VACUUM INTO ?', [copy]));

  await a.sync();
  await a.edit('notes', noteIds[0], {comment: 'Second', flagged: false});
  await a.change(tx => deleteNotes(tx, [noteIds[1]]));
  await a.change(tx => deleteFeedback(tx, sessionId));
  await syncInTurn(a, b);
  const before = await b.dump();

  const driver = nodeDriver(copy);
  const restored = await openDevice(server, devices.account, {
    db: await openDatabase(driver),
  });
  await syncInTurn(restored, b);
  expect(await b.dump()).toEqual(before);
  expect(await restored.dump()).toEqual(before);
  driver.close();
  removeDir(folder);
});
