import {useRoute} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {readUnsaved} from '../db/unsaved';
import {readOnce} from './changes';

// Opens a `KeptForm` model once, with any text left unsaved under `key`, so that
// nothing a sync brings can disturb it. `load(tx)` gives the rest of what the
// model starts from, such as `{original}`. Null while it opens.
export function useForm(Model, key, load) {
  const {name, params} = useRoute();
  const {showBoundary} = useErrorBoundary();
  const [form, setForm] = useState(null);
  const open = useRef(async tx =>
    Model.create(
      {kept: (await readUnsaved(tx, key))?.snapshot, ...(await load(tx))},
      {key, route: {name, params}},
    ),
  );
  useEffect(() => {
    readOnce(open.current).then(setForm, showBoundary);
  }, [showBoundary]);
  return form;
}
