export const GUTTER = 15;
export const TOUCH_TARGET = 44;
export const ICON_SIZE = 22;
export const CARD_RADIUS = 12;
export const CHIP_RADIUS = 8;
export const COLUMN_WIDTH = 680;

export const TYPE = {
  display: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  title: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21},
  strong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  detail: {fontSize: 13, lineHeight: 18},
  small: {fontSize: 12, lineHeight: 15},
  tab: {fontSize: 11, lineHeight: 14},
};

// Keeps content to a readable column on a wide screen.
export const COLUMN = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
};
