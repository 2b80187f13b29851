import trimEnd from 'lodash/trimEnd';
import uniqBy from 'lodash/uniqBy';
import {splitLines, squeezeSpaces} from './paste/lines';
import {stripBullets} from './paste/markers';
import {isKind} from './paste/section_keys';

const TITLE = /^[*_]{0,2}(?:table of )?contents[:*_]{0,3}$/i;
const UNDERLINE = /^[-=_]+$/;
// A writer may well call a section "***" or "* * *".
const ORNAMENT = /^(?:[-•]\s+)?(\*[*\s]*)$/;

const LINK = /\[([^[\]]*)\]\((?:[^()]|\([^()]*\))*\)/g;
const EMPHASIS = /(\*\*|__)([^*_]+)\1/g;
const ESCAPE = /\\([.!#*_()[\]-])/g;
const isTableRule = line => /^[-|:\s]+$/.test(line) && /-[: ]*\|/.test(line);

const PAGE_NUMBER = /(?:\b(?:p|pg|page)\.? ?)?(\d{1,4}|[ivx]{1,6})$/;
const SEPARATOR = /(?: --?|[–—,:;/|·•]) ?$/;
const LEADER_CHARACTERS = ' .…·_';
// Three dots and then a space are an ellipsis: "Counting down... 3".
const LEADER = /^ \S ?\S|^ …|(?:\S ?){4}|……|(?:\.\.|…)$/;
const WIDE_GAP = /\t|\s{3}/;
const HALF = 1 / 2;
const MOST = 2 / 3;
const FEWEST_PAGED_LINES = 3;
// "Spring 1987" has no page number.
const LATEST_FIRST_PAGE = 100;

// A line that ends in what may be a page number, as `{name, page, isSure}`. It
// `isSetOff` if a dash or the like stands before that number.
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
  const separator = SEPARATOR.exec(spaced);
  if (separator) {
    const name = spaced.slice(0, separator.index).trimEnd();
    // "1914–18" and "9:15" are one word, and "Chapter — 7" has no page.
    const isOwn = !name || isKind(name) || /\d[^\s|]$/.test(rest);
    return isOwn
      ? null
      : {name, page, isSetOff: true, isSure: separator[0].includes('|')};
  }
  const name = rest.trimEnd();
  const gap = rest.slice(name.length);
  // In "Chapter<tab>7" the number is the chapter's own.
  return gap && !isKind(undotted)
    ? {name, page, isSure: WIDE_GAP.test(gap)}
    : null;
}

const risesLikePages = paged =>
  paged.length >= FEWEST_PAGED_LINES &&
  paged.every(({page}, at) => at === 0 || page >= paged[at - 1].page) &&
  paged.at(-1).page - paged[0].page >= paged.length;

// Page numbers show by ending most lines, after names that differ without them.
// A copy from a PDF has only a space before each, so there they must also rise.
function hasPageNumbers(endings) {
  const paged = endings.filter(ending => ending?.page >= 0);
  const areSetOff = paged.every(ending => ending.isSetOff);
  return (
    paged.length >= (areSetOff ? HALF : MOST) * endings.length &&
    paged[0]?.page < LATEST_FIRST_PAGE &&
    uniqBy(paged, 'name').length >= MOST * paged.length &&
    (areSetOff || risesLikePages(paged))
  );
}

const withoutMarkdown = line =>
  line
    .replace(LINK, '$1')
    .replace(EMPHASIS, '$2')
    .replace(ESCAPE, '$1')
    .replace(/^```\w*$|^\||\|$/g, '')
    .trim();

function readLines(text) {
  const lines = splitLines(text)
    // A Markdown table's rule goes, with the header above it.
    .filter((_, at, all) => !all.slice(at, at + 2).some(isTableRule))
    .map(
      line => ORNAMENT.exec(line)?.[1] ?? withoutMarkdown(stripBullets(line)),
    )
    .filter(Boolean);
  if (!TITLE.test(lines[0] ?? '')) {
    return lines;
  }
  return lines.slice(UNDERLINE.test(lines[1] ?? '') ? 2 : 1);
}

// The section names in a pasted table of contents.
export function splitIntoNames(text) {
  const lines = readLines(text);
  const endings = lines.map(splitOffPage);
  const isPaged = hasPageNumbers(endings);
  return lines.map((line, at) =>
    squeezeSpaces(
      endings[at] && (isPaged || endings[at].isSure) ? endings[at].name : line,
    ),
  );
}
