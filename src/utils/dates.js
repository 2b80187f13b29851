const twoDigits = number => String(number).padStart(2, '0');

// A day is the user's own calendar day, so it never passes through UTC.
export const dayOf = date =>
  `${String(date.getFullYear()).padStart(4, '0')}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

export const dateOf = day => new Date(`${day}T12:00:00`);

const formatDate = date =>
  date.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

export const formatDay = day => formatDate(dateOf(day));

// The time for today, and the date for any other day.
export function formatMoment(timestamp) {
  const date = new Date(timestamp);
  return dayOf(date) === dayOf(new Date())
    ? date.toLocaleTimeString(undefined, {hour: 'numeric', minute: '2-digit'})
    : formatDate(date);
}
