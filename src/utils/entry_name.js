import {t} from '../locales/i18n';

// What a section, draft, reader or tag goes by, or the words for having none.
// Two of one name are told apart, and a subproject's says whose it is.
export function entryName(facet, entry) {
  if (!entry) {
    return t(`none.${facet}`);
  }
  const {name, apart, owner} = entry;
  const own = apart ? t(`apart.${apart.by}`, {name, text: apart.text}) : name;
  return owner ? `${owner} · ${own}` : own;
}
