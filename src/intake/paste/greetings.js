import {makesRemark, wordsOf} from './vocabulary';

const LONGEST = 60;
const HELLO = String.raw`(?:[Hh]i|[Hh]iya|[Hh]ello|[Hh]ey|HI|HELLO|(?:[Gg]ood )?(?:[Mm]orning|[Aa]fternoon|[Ee]vening)(?=[,!]| \p{Lu}| all|$)|Greetings|Hallo|Hej|Hoi|Bonjour|Salut|Hola|Ciao|Olá)`;
const DEAR =
  '(?:(?:My )?[Dd]ear(?:est)?|Lieber?|Cher|Chère|Querid[oa]|Car[oa]|Beste)';
const NAMES = String.raw`(?:,? (?:there|all|again|you|both|and|\p{Lu}[\p{L}'’-]*\.?)){0,4}`;

const GREETING = new RegExp(
  `^(?:${HELLO}|${DEAR})(?:${NAMES}| \\p{L}+|(?: \\p{L}+){2,3}(?=,$))[^\\p{L}\\p{N}?]{0,8}$`,
  'u',
);
const NAME_AND_COMMA = /^\p{Lu}[\p{L}'’.-]*(?: \p{Lu}[\p{L}'’.-]*){0,2},$/u;
const BEFORE_TEXT = new RegExp(
  `^${HELLO}${NAMES.replace(',? ', ' ')}(?:[,!.]+| ?[-–—]) (?=\\S)`,
  'u',
);

// Sets aside the greeting of a message, and says whether there is one. Where
// the text goes on after it, the row keeps it as its `greeting`.
export function markGreeting([row]) {
  if (!row || row.followsQuote) {
    return false;
  }
  const {text} = row;
  const isWhole =
    text.length <= LONGEST &&
    (GREETING.test(text) ||
      (NAME_AND_COMMA.test(text) && !makesRemark(wordsOf(text))));
  if (isWhole) {
    row.aside = 'greeting';
    return true;
  }
  const [greeting] = BEFORE_TEXT.exec(text.slice(0, LONGEST)) ?? [];
  if (greeting) {
    const rest = text.slice(greeting.length);
    Object.assign(row, {greeting: greeting.trimEnd(), text: rest, raw: rest});
  }
  return Boolean(greeting);
}
