import {t} from '../locales/i18n';

// What a section, draft, reader, tag or file goes by, or the words for having none.
// Two of one name are told apart, and a subproject's says whose it is.
export function entryName(facet, entry) {
  const none = t(`none.${facet}`);
  if (!entry?.name) {
    return none;
  }
  const {apart, owner} = entry;
  // An entry can be named just as having none is.
  const name =
    entry.name.toLowerCase() === none.toLowerCase()
      ? `“${entry.name}”`
      : entry.name;
  const own = apart ? t(`apart.${apart.by}`, {name, text: apart.text}) : name;
  return owner ? `${owner} · ${own}` : own;
}
