import {crashReport} from '../../src/api/crash_report';

const MESSAGE = [
  'Cannot save “The ferry scene drags”',
  '    at Ferry (manuscript.js:12:3)',
  'reader@example.com/Letter.js:1:2',
  '    at ferry (Letter to Zoë.docx:4:5)',
].join('\n');

const reportOf = (stack, fields) =>
  crashReport({name: 'TypeError', message: MESSAGE, stack, ...fields}, '1.2.3');

test.each([
  [
    'V8',
    `TypeError: ${MESSAGE}
    at saveNote (https://ferry.example/assets/index-Bx1.js:10:20)
    at Array.map (<anonymous>)
    at async https://ferry.example/assets/index-Bx1.js?ferry=1:30:40`,
    'index-Bx1.js',
  ],
  [
    'Hermes',
    `TypeError: ${MESSAGE}
    at saveNote (address at /Users/ferry/App.app/main.jsbundle:10:20)
    at map (native)
    ... skipping 12 frames
    at anonymous (address at main.jsbundle:30:40)`,
    'main.jsbundle',
  ],
  [
    'Firefox',
    `saveNote@https://ferry.example/assets/index-Bx1.js:10:20
async*@https://ferry.example/assets/index-Bx1.js:30:40
`,
    'index-Bx1.js',
  ],
  [
    'Safari',
    `saveNote@https://ferry.example/assets/index-Bx1.js:10:20
map@[native code]
@https://ferry.example/assets/index-Bx1.js:30:40`,
    'index-Bx1.js',
  ],
])(
  '%s: the type and frames go, and none of the message',
  (_, stack, script) => {
    expect(reportOf(stack)).toEqual({
      appVersion: '1.2.3',
      stack: `TypeError
    at saveNote (${script}:10:20)
    at anonymous (${script}:30:40)`,
    });
  },
);

test('a real error keeps its frames', () => {
  const {stack} = crashReport(new RangeError(MESSAGE), '1');
  expect(stack).toMatch(/^RangeError\n {4}at \S+ \(crash_report.test.js:\d+/);
  expect(stack).not.toMatch(/ferry|manuscript|letter|example/i);
});

test('a stack that holds an earlier message gives no frames', () => {
  const stack = `TypeError: ${MESSAGE}\n    at saveNote (index.js:1:2)`;
  expect(reportOf(stack, {message: 'Replaced'}).stack).toBe('TypeError');
  expect(reportOf(stack, {message: ''}).stack).toBe('TypeError');
});

test.each([MESSAGE, null, {name: 'reader@example.com'}])(
  'something thrown that is no error says nothing: %#',
  thrown => {
    expect(crashReport(thrown, '1').stack).toBe('Error');
  },
);

test('a runaway stack fits the backend’s limit', () => {
  const frame = `\n    at ${'f'.repeat(80)} (${'s'.repeat(80)}.js:1:2)`;
  const {stack} = reportOf(`Error${frame.repeat(5000)}`, {message: ''});
  expect(stack.length).toBeGreaterThan(1000);
  expect(stack.length).toBeLessThanOrEqual(16_000);
});
