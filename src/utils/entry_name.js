import {t} from '../locales/i18n';

// What a section, draft, reader or tag goes by, or the words for having none.
// Two projects can each have a "Chapter 1", so a subproject's says whose it is.
export function entryName(facet, entry) {
  const name = entry?.name ?? t(`none.${facet}`);
  return entry?.owner ? `${entry.owner} · ${name}` : name;
}
