// Both take a catalog's entries. With no draft, or one of another project in
// the series, a section goes by today's outline, which is the current draft's.
const isOwn = (draft, section) => draft?.projectId === section.projectId;

export function hasSection(section, draft) {
  if (!isOwn(draft, section)) {
    return section.isToday;
  }
  const {addedIn, cutIn} = section;
  return (
    (!addedIn || addedIn.number <= draft.number) &&
    (!cutIn || draft.number < cutIn.number)
  );
}

export const nameInDraft = (section, draft) =>
  section.otherNames?.[draft?.id] ?? section.name;
