import keyBy from 'lodash/keyBy';
import {useState} from 'react';
import {findProblems} from '../../rules/fields';

// For a form that must not be kept on the disk, as one with a password. A field
// shows its problem once `check` has been called, which tells if there is none.
export function useTypedFields(schema, initial) {
  const [typed, setTyped] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const problems = keyBy(findProblems(schema, typed), 'field');
  return {
    typed,
    bind: field => ({
      value: typed[field],
      onChangeText: text => setTyped(fields => ({...fields, [field]: text})),
      problem:
        hasTried && problems[field]
          ? {...problems[field], length: Array.from(typed[field]).length}
          : null,
    }),
    check() {
      setHasTried(true);
      return Object.keys(problems).length === 0;
    },
    reset() {
      setTyped(initial);
      setHasTried(false);
    },
  };
}
