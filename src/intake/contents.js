import trimEnd from 'lodash/trimEnd';
import {splitLines, squeezeSpaces} from './paste/lines';
import {stripBullets} from './paste/markers';
import {isKind} from './paste/section_keys';

const TITLE = /^[*_]{0,2}(?:table of )?contents[:*_]{0,3}$/i;
const UNDERLINE = /^[-=_]+$/;
// A writer may well call a section "***" or "* * *".
const ORNAMENT = /^(?:[-•]\s+)?(\*[*\s]*)$/;

const PAGE_NUMBER = /(?:\d{1,4}|[ivx]{1,6})$/;
const LEADER_CHARACTERS = ' .…·_';
// Three dots that touch a word are an ellipsis: "Counting down... 3".
const LEADER = /^ \S ?\S|^ …|(?:\S ?){4}|……/;

function stripPageNumber(line) {
  const page = PAGE_NUMBER.exec(line);
  if (!page) {
    return line;
  }
  const rest = line.slice(0, page.index);
  const spaced = squeezeSpaces(rest);
  const name = trimEnd(spaced, LEADER_CHARACTERS);
  if (name && LEADER.test(spaced.slice(name.length))) {
    return name;
  }
  // In "Chapter<tab>7" the number is the chapter's own.
  const followsTab = rest.includes('\t', rest.trimEnd().length);
  return followsTab && !isKind(name) ? rest.trimEnd() : line;
}

const readName = line =>
  squeezeSpaces(
    ORNAMENT.exec(line)?.[1] ?? stripPageNumber(stripBullets(line)),
  );

// The section names in a pasted table of contents.
export function splitIntoNames(text) {
  const names = splitLines(text).map(readName).filter(Boolean);
  if (!TITLE.test(names[0] ?? '')) {
    return names;
  }
  return names.slice(UNDERLINE.test(names[1] ?? '') ? 2 : 1);
}
