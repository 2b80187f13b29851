import takeRightWhile from 'lodash/takeRightWhile';

const MOST_FRAMES = 50;
const LONGEST_LINE = 500;

const ERROR_TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;
// "    at name (place:1:2)" in V8 and Hermes, "name@place:1:2" in the others.
const INDENTED_FRAME = /^\s+at (?:async |new )?(?:(\S+) [^(]*\()?(.*?)\)?$/;
const FLAT_FRAME = /^(?:async\*)?([^@]*)@(.*)$/;
const FUNCTION_NAME = /^[\w$.<>/]{1,80}$/;
const SCRIPT =
  /(?:^|[/\\ ])([\w.-]{1,80}\.(?:m?js|jsbundle|bundle))(?:[?].*|\/\/.*)?(:\d+:\d+)$/;

// Rebuilt from the parts that can only be code. The script's folder is left
// out too: it may name the user or their server.
function describeFrame(line, pattern) {
  const [, name = '', place = ''] =
    pattern.exec(line.slice(0, LONGEST_LINE)) ?? [];
  const [, script, position] = SCRIPT.exec(place) ?? [];
  const safeName = FUNCTION_NAME.test(name) ? name : 'anonymous';
  return script ? [`at ${safeName} (${script}${position})`] : [];
}

// A message can have lines that look like frames, so it is cut off by its
// length. If the stack starts with some other message, its end is unknown.
function framesOf({stack, message}) {
  const lines = stack.trimEnd().split('\n');
  const start = stack.indexOf(`: ${message}\n`);
  const hasMessage = start >= 0 && start < lines[0].length;
  if (hasMessage || /^\w+(: )?$/.test(lines[0])) {
    const below = lines.slice(hasMessage ? message.split('\n').length : 1);
    return takeRightWhile(below, line => /^\s+(at|\.\.\.) /.test(line)).flatMap(
      line => describeFrame(line, INDENTED_FRAME),
    );
  }
  const isOnlyFrames = lines.every(line => /^[^:@]*@/.test(line));
  return isOnlyFrames
    ? lines.flatMap(line => describeFrame(line, FLAT_FRAME))
    : [];
}

// The body of POST /crash: the error's type and frames, never its message.
export function crashReport(error, appVersion) {
  const type = ERROR_TYPE.test(error?.name) ? error.name : 'Error';
  const frames = framesOf({
    stack: String(error?.stack ?? ''),
    message: String(error?.message ?? ''),
  });
  return {
    stack: [type, ...frames.slice(0, MOST_FRAMES)].join('\n    '),
    appVersion,
  };
}
