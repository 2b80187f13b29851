import {t} from '../locales/i18n';

// An entry's name, told apart from others of that name.
export const ownName = ({name, apart}) =>
  apart ? t(`apart.${apart.by}`, {name, text: apart.text}) : name;

// What a section, draft, reader or tag goes by, or the words for having none.
// Two projects can each have a "Chapter 1", so a subproject's says whose it is.
export function entryName(facet, entry) {
  const none = t(`none.${facet}`);
  if (!entry?.name) {
    return none;
  }
  const own = ownName(entry);
  // An entry can be named just as having none is.
  const name = own.toLowerCase() === none.toLowerCase() ? `“${own}”` : own;
  return entry.owner ? `${entry.owner} · ${name}` : name;
}
