import {t} from '../locales/i18n';
import {formerName, sectionIn, sectionsText} from './outline';

// A note's sections as `name`: today's, with the `former` one that its own draft
// had for them. A list of one `draft` goes by that draft's names alone.
export function placeOf({sections, draft: own}, outline, draft) {
  const textIn = which =>
    sectionsText(
      sections.map(section => sectionIn(section, which)),
      outline,
    );
  const former =
    !draft && sections.map(section => formerName(section, own)).find(Boolean);
  return {
    name: textIn(draft),
    former:
      former && sections.length > 1
        ? t('outline.was', {name: textIn(own)})
        : former,
  };
}
