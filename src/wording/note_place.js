import {t} from '../locales/i18n';
import {sectionIn, sectionsText} from './outline';

// A note's sections as `name`, under the names of `draft` or else today's, and as
// `former`, if its own draft called them otherwise.
export function placeOf(note, outline, draft) {
  const textIn = which =>
    sectionsText(
      note.sections.map(section => sectionIn(section, which)),
      outline,
    );
  const name = textIn(draft);
  const isRenamed = note.sections.some(section => section.otherNames);
  const own = isRenamed ? textIn(note.draft) : name;
  return {name, former: own === name ? null : t('outline.was', {name: own})};
}
