import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import {nameKey} from '../../rules/text';

// Those that are still suggested keep their places, and the new fill the rest.
function inPlaceOf(before, names) {
  const added = differenceBy(names, before, nameKey);
  const kept = intersectionBy(before, names, nameKey);
  return [
    ...before.map(name => (kept.includes(name) ? name : added.shift())),
    ...added,
  ].filter(Boolean);
}

// The chips to show for a text, as `{own, suggested}`, given those `shown` so
// far; the same object if nothing changes. Until the text changes, a chip that
// is tapped on or off stays where it is, and so do its neighbors.
export function arrangeChips(shown, {suggester, text, sectionId, chosen}) {
  const isSameText = shown?.text === text && Boolean(shown.suggester);
  if (isSameText && (shown.isHeld || chosen.length > 0)) {
    const listed = [...shown.own, ...shown.suggested];
    const added = differenceBy(chosen, listed, nameKey);
    return shown.isHeld && added.length === 0
      ? shown
      : {...shown, isHeld: true, own: [...shown.own, ...added]};
  }
  const isUnchanged =
    shown?.text === text &&
    shown.suggester === suggester &&
    differenceBy(chosen, shown.own, nameKey).length === 0;
  if (isUnchanged) {
    return shown;
  }
  const names = suggester?.suggest(text, chosen, sectionId) ?? [];
  return {
    text,
    suggester,
    isHeld: chosen.length > 0,
    own: chosen,
    suggested: isSameText ? inPlaceOf(shown.suggested, names) : names,
  };
}
