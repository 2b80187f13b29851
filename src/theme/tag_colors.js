// Each shows as a dot on the light and dark chips, always beside the tag's name.
export const TAG_COLORS = {
  orange: '#f97316',
  blue: '#3b82f6',
  green: '#22a55b',
  pink: '#ec4899',
  violet: '#9b6cf6',
  teal: '#14a8a0',
  red: '#ef4444',
  gold: '#c99a06',
  sky: '#0ea5e9',
  slate: '#8491a5',
};
