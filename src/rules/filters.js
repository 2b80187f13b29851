// Stands for "No section", "No draft", "Unknown reader" and "Untagged". Ids and
// tag keys are in lower case, so none of them can be this.
export const NONE = 'NONE';

// The filters that take several values: ids, or keys for tags.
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

export const countFilters = filters =>
  [
    filters.status,
    filters.priority,
    filters.flagged,
    ...FACETS.map(facet => filters[facet][0]),
  ].filter(Boolean).length;

export const hasFilters = filters => countFilters(filters) > 0;

// Whether one filter lets an id through. A missing id is "none".
export const allows = (chosen, id) =>
  chosen.length === 0 || chosen.includes(id ?? NONE);

// Drops the values that have been deleted since they were chosen.
export function liveFilters(catalog, filters) {
  const live = {...NO_FILTERS, ...filters};
  for (const facet of FACETS) {
    live[facet] = live[facet].filter(
      id => id === NONE || catalog[facet].some(entry => entry.id === id),
    );
  }
  return live;
}
