import castArray from 'lodash/castArray';
import {findMentions} from './paste/mentions';
import {sectionFinder} from './paste/section_finder';

export const isSectionName = text =>
  findMentions(text, sectionFinder([]))[0]?.start === 0;

export function fileRemarks(remarks, sections, sectionId = null) {
  const finder = sectionFinder(sections);
  const mentioned = (text = '') =>
    finder.one(text) ?? finder.one(findMentions(text, finder)[0]?.name ?? '');
  return remarks.map(remark => {
    const cells = castArray(remark.sectionNames ?? []);
    const named = cell => mentioned(cell) ?? finder.one(`chapter ${cell}`);
    const id =
      mentioned(remark.about)?.id ?? sectionId ?? mentioned(remark.summary)?.id;
    return {
      sectionIds:
        cells.length > 0
          ? cells.flatMap(cell => named(cell)?.id ?? [])
          : [id].filter(Boolean),
      missing: cells.filter(cell => cell && !named(cell)),
      ...remark,
    };
  });
}
