import {cleanText} from '../../rules/text';

const LINE_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// Soft hyphens go too, bar one that ends a line: there it split a word.
const INVISIBLE = /[\u200b\u2060\ufeff]|\u00ad(?![\n\r])/g;
const LIGATURE = /[\ufb00-\ufb06]/g;
// Mail and chat programs put direction marks before lines.
const MARGIN = /^[\s>\u200e\u200f\u202a-\u202e]*/;
// ">50%", ">= 3" and ">:(" are not quoted.
const AFTER_GREATER_THAN = /^(?:\d{1,9}(?![\d.)])|\d\.\d|[=_$£€]|[:.][(<])/;
const LINK = /\[([^[\]]{1,200})\]\((https?:[^\s()]{1,500})\)/g;
const EMPHASIS =
  /(?<![^\s(["“])(\*{1,3}|_{1,2})(?=_?[^\s*_])(.{1,300}?)(?<!\s)\1(?![\p{L}\p{N}])/gu;
const WHOLLY_EMPHASIZED = /^([*_]{1,2})[^\s*_][^*_]*\1:?$/;

export const squeezeSpaces = text => text.replace(/\s+/g, ' ');

export const hasWords = text => /[\p{L}\p{N}]/u.test(text);

// A rule drawn with signs. "???" and "★★★" say something, and are none.
export const isDivider = text => /^(?:[-–—_=*~#+•·─━| ]+|```\w*)$/.test(text);

function readLine(line) {
  let [margin] = MARGIN.exec(line);
  if (
    /(?:^|\s)>$/.test(margin.slice(-2)) &&
    AFTER_GREATER_THAN.test(line.slice(margin.length))
  ) {
    margin = margin.slice(0, -1);
  }
  return {
    raw: line.slice(margin.length).trimEnd(),
    depth: margin.split('>').length - 1,
    indent: margin.slice(margin.lastIndexOf('>') + 1),
  };
}

const readLines = text =>
  cleanText(text.replace(INVISIBLE, ''))
    .replace(LIGATURE, letters => letters.normalize('NFKC'))
    .replace(/\u00ad/g, '-')
    .split(LINE_END)
    .map(readLine);

// The lines of pasted text, without indentation or quoting. Blank ones stay.
export const splitLines = text => readLines(text).map(line => line.raw);

const withoutMarkdown = text =>
  text.replace(LINK, '$1 ($2)').replace(EMPHASIS, '$2').replace(EMPHASIS, '$2');

// The lines that hold something. `depth` counts the quote marks before one, and
// `afterGap` says that a blank line is above it.
export function readRows(text) {
  const lines = readLines(text);
  return lines.flatMap(({raw, depth, indent}, index) => {
    const above = lines[index - 1];
    const afterGap = !above?.raw || above.depth !== depth;
    const isBold = WHOLLY_EMPHASIZED.test(raw);
    const plain = squeezeSpaces(withoutMarkdown(raw));
    return raw ? {text: plain, depth, indent, afterGap, isBold} : [];
  });
}
