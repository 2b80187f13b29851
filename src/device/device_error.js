// Screens choose their words by `code`. The message is the code too, so that it
// never holds a file's name or a note's text.
export function deviceError(code, details) {
  return Object.assign(new Error(code), details, {code});
}
