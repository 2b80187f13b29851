// A cut may fall between the two halves of a character.
export const withWholeEnd = text => text.replace(/[\ud800-\udbff]$/, '');

export const shorten = (text, length) =>
  text.length > length ? `${withWholeEnd(text.slice(0, length - 1))}…` : text;
