import {nameKey} from '../../rules/text';

// A file's chapters, each with its section if the project has one by now.
export function withSections(chapters, sections) {
  const ids = new Map(sections.map(({id, name}) => [nameKey(name), id]));
  return chapters.map(({name, sectionId}) => ({
    name,
    sectionId: sectionId ?? ids.get(nameKey(name)) ?? null,
  }));
}

// The chapters without a section, as runs of `{names, afterId, beforeId}`.
export function missingRuns(chapters) {
  const runs = [{names: []}];
  for (const {name, sectionId} of chapters) {
    const run = runs[runs.length - 1];
    if (sectionId) {
      run.beforeId = sectionId;
      runs.push({names: [], afterId: sectionId});
    } else {
      run.names.push(name);
    }
  }
  return runs.filter(run => run.names.length > 0);
}
