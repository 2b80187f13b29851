import {cleanText} from '../../rules/text';

const LINE_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const ZERO_WIDTH = /[\u200b\u2060\ufeff]/g;
// Mail programs put direction marks before right-to-left lines.
const QUOTING = /^[\s>\u200e\u200f]+/;

// The lines of pasted text, without indentation or quoting. Blank ones stay.
export const splitLines = text =>
  cleanText(text.replace(ZERO_WIDTH, ''))
    .split(LINE_END)
    .map(line => line.replace(QUOTING, '').trimEnd());

export const squeezeSpaces = text => text.replace(/\s+/g, ' ');

export const hasWords = text => /[\p{L}\p{N}]/u.test(text);
