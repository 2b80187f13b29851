import {homeOf} from '../rules/filters';
import {sectionIn, sectionsText} from './outline';

// Some sections under a draft's names, or null if none of them is left. A sync
// may have merged one since it was picked.
export function sectionsIn(catalog, draftId, ids) {
  const draft = catalog.draft.find(({id}) => id === draftId);
  const homes = new Set(ids.map(id => homeOf(catalog, 'section', id)));
  const sections = catalog.section.filter(({id}) => homes.has(id));
  return sections.length > 0
    ? sectionsText(
        sections.map(section => sectionIn(section, draft)),
        catalog.section,
      )
    : null;
}
