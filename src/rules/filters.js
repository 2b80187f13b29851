// Stands for "No section", "No draft", "Unknown reader" and "Untagged". Ids and
// tag keys are in lower case, so none of them can be this.
export const NONE = 'NONE';

// The filters that take several values. Each is the id of a row, which for a
// tag `liveFilters` turns into its key.
export const FACETS = ['section', 'draft', 'reader', 'tag'];

export const NO_FILTERS = {
  section: [],
  draft: [],
  reader: [],
  tag: [],
  status: null,
  priority: null,
  flagged: false,
};

// The part of the filters that decides who counts as a reader in "2 of 3".
export const scopeOf = ({section, draft, reader}) => ({
  ...NO_FILTERS,
  section,
  draft,
  reader,
});

export const hasFilters = filters =>
  Boolean(filters.status || filters.priority || filters.flagged) ||
  FACETS.some(facet => filters[facet].length > 0);

// Whether one filter lets an id through. A missing id is "none".
export const allows = (chosen, id) =>
  chosen.length === 0 || chosen.includes(id ?? NONE);

// The id in the catalog that now stands for a chosen value, after any merges.
// Undefined if it has been deleted.
export function homeOf(catalog, facet, value) {
  const id = Object.hasOwn(catalog.homes, value) ? catalog.homes[value] : value;
  return id === NONE || catalog[facet].some(entry => entry.id === id)
    ? id
    : undefined;
}

// Filters are stored as they were chosen and read through this, so they follow
// a rename, a merge or a delete, and its Undo too.
export function liveFilters(catalog, filters) {
  const live = {...NO_FILTERS, ...filters};
  for (const facet of FACETS) {
    const homes = live[facet].map(value => homeOf(catalog, facet, value));
    live[facet] = [...new Set(homes)].filter(Boolean);
  }
  return live;
}

// The draft's entry, if live filters ask for just one.
export const soleDraft = (catalog, {draft: ids}) =>
  ids.length === 1 ? catalog.draft.find(({id}) => id === ids[0]) : undefined;
