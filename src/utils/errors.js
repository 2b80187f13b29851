// Screens choose their words by `code`. The message never holds a user's text.
export const codedError = (code, details) =>
  Object.assign(new Error(code), {code}, details);
