const RANGE = String.raw`\d{1,5}(?:[-–]\d{1,5})?(?!\d)`;
const PAGE = String.raw`(?:pp?|pgs?|pages?|loc)\.? ?${RANGE}`;
const WITHIN = String.raw`(?:lines?|para|paragraph|scene)\.? ?${RANGE}`;

const LOCATION = new RegExp(`(?<![\\w'’.])${PAGE}(?:,? ${WITHIN})?`, 'i');
const PLACES = new RegExp(`\\b(?:${PAGE}|${WITHIN})`, 'gi');

// The first page that a text points to, as it is written there.
export const findLocation = text => LOCATION.exec(text)?.[0] ?? '';

export const withoutPlaces = text => text.replace(PLACES, ' ');
