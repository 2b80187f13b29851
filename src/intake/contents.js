import trimEnd from 'lodash/trimEnd';
import uniqBy from 'lodash/uniqBy';
import {splitLines, squeezeSpaces} from './paste/lines';
import {stripBullets} from './paste/markers';
import {isKind} from './paste/section_keys';

const TITLE = /^[*_]{0,2}(?:table of )?contents[:*_]{0,3}$/i;
const UNDERLINE = /^[-=_]+$/;
// A writer may well call a section "***" or "* * *".
const ORNAMENT = /^(?:[-•]\s+)?(\*[*\s]*)$/;

const PAGE_NUMBER = /(?:\b(?:p|pg|page)\.? ?)?(\d{1,4}|[ivx]{1,6})$/;
const LEADER_CHARACTERS = ' .…·_';
// Three dots and then a space are an ellipsis: "Counting down... 3".
const LEADER = /^ \S ?\S|^ …|(?:\S ?){4}|……|(?:\.\.|…)$/;
const WIDE_GAP = /\t|\s{3}/;
const MOST = 2 / 3;
const FEWEST_PAGED_LINES = 3;
// "Spring 1987" has no page number.
const LATEST_FIRST_PAGE = 100;

// A line that ends in what may be a page number, as `{name, page, isSure}`.
function splitOffPage(line) {
  const ending = PAGE_NUMBER.exec(line);
  if (!ending) {
    return null;
  }
  const rest = line.slice(0, ending.index);
  const spaced = squeezeSpaces(rest);
  const page = Number(ending[1]);
  const undotted = trimEnd(spaced, LEADER_CHARACTERS);
  if (undotted && LEADER.test(spaced.slice(undotted.length))) {
    return {name: undotted, page, isSure: true};
  }
  const name = rest.trimEnd();
  const gap = rest.slice(name.length);
  // In "Chapter<tab>7" the number is the chapter's own.
  return gap && !isKind(undotted)
    ? {name, page, isSure: WIDE_GAP.test(gap)}
    : null;
}

// A copy from a PDF has one space before each page number. They show by ending
// most lines and by rising, after names that differ without them.
function hasPageNumbers(endings) {
  const paged = endings.filter(ending => ending?.page >= 0);
  return (
    paged.length >= Math.max(FEWEST_PAGED_LINES, MOST * endings.length) &&
    paged[0].page < LATEST_FIRST_PAGE &&
    paged.every(({page}, at) => at === 0 || page >= paged[at - 1].page) &&
    paged.at(-1).page - paged[0].page >= paged.length &&
    uniqBy(paged, 'name').length >= MOST * paged.length
  );
}

function readNames(lines) {
  const texts = lines
    .map(line => ORNAMENT.exec(line)?.[1] ?? stripBullets(line))
    .filter(Boolean);
  const endings = texts.map(splitOffPage);
  const isPaged = hasPageNumbers(endings);
  return texts.map((text, at) =>
    squeezeSpaces(
      endings[at] && (isPaged || endings[at].isSure) ? endings[at].name : text,
    ),
  );
}

// The section names in a pasted table of contents.
export function splitIntoNames(text) {
  const names = readNames(splitLines(text));
  if (!TITLE.test(names[0] ?? '')) {
    return names;
  }
  return names.slice(UNDERLINE.test(names[1] ?? '') ? 2 : 1);
}
