import {nameKey} from '../rules/text';

const firstWordOf = name => nameKey(name).split(' ')[0];

// Who a message signed `name` is from, as `{id, name}`: the one reader of that
// name or first name, or else a new one with no id. Null if several could be meant.
export function signedReader(name, readers) {
  const [reader = {name}, another] =
    [nameKey, firstWordOf]
      .map(keyOf => readers.filter(one => keyOf(one.name) === nameKey(name)))
      .find(found => found.length > 0) ?? [];
  return another ? null : reader;
}
