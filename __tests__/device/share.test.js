import fc from 'fast-check';
import {shareTextFile} from '../../src/device/share';
import {phone, resetPhone} from '../doubles/phone';

const text = '\ufeffSummary\r\nبطيء 😀\r\n';
const share = name =>
  shareTextFile({
    name,
    mimeType: 'text/csv',
    async produce(write) {
      await write(text.slice(0, 5));
      await write(text.slice(5));
    },
  });

afterEach(resetPhone);

test.each([
  ['My Novel.csv', 'My Novel.csv'],
  ['Book 1.5', 'Book 1.5.csv'],
  ['../Who? #1: 100%/2.csv', 'Who 1 100 2.csv'],
  ['???.csv', 'file.csv'],
  [`${'😀'.repeat(100)}.csv`, `${'😀'.repeat(60)}.csv`],
])('shares the text under a safe name (%#)', async (given, name) => {
  await share(given);
  expect(phone.shared).toEqual([{name, type: 'text/csv', text}]);
});

test('any title gives a file that can be shared', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.string({unit: 'binary', size: 'medium'})),
      async title => {
        await share(`${title}.csv`);
        expect(phone.shared.pop()).toMatchObject({
          name: expect.stringMatching(/^[^.].*\.csv$/),
          text,
        });
      },
    ),
    {seed: 1},
  ));

test('closing the sheet is no error, and a failed write is one', async () => {
  phone.cancelsShare = true;
  await expect(share('a.csv')).resolves.toBeUndefined();
  phone.isDiskFull = true;
  await expect(share('a.csv')).rejects.toMatchObject({code: 'storage_full'});
});
