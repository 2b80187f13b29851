import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import {cleanText} from '../rules/text';

// A form saves only what its user changed, so that it cannot put back an old
// value that another device has replaced since the form was opened.
export function changedFields(before, after, fields) {
  const changed = pickBy(
    after,
    (value, field) =>
      fields.includes(field) && !isEqual(value, before?.[field]),
  );
  for (const [field, value] of Object.entries(changed)) {
    changed[field] = typeof value === 'string' ? cleanText(value) : value;
  }
  return changed;
}
