import {useRoute} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {readUnsaved} from '../db/unsaved';
import {readWithOthers} from './use_read';

// Opens a `KeptForm` model once, with any text left unsaved under `key`, so that
// nothing a sync brings can disturb it. `load(tx, kept)` gives the rest of what
// the model starts from, such as `{original}`. Null while it opens. `params` are
// those of the route that reopens it, where they differ from this one's.
export function useForm(Model, key, load, params) {
  const route = useRoute();
  const {showBoundary} = useErrorBoundary();
  const [form, setForm] = useState(null);
  const open = useRef(async tx => {
    const kept = (await readUnsaved(tx, key))?.snapshot;
    return Model.create(
      {kept, ...(await load(tx, kept))},
      {key, route: {name: route.name, params: params ?? route.params}},
    );
  });
  useEffect(() => {
    readWithOthers(open.current).then(
      ({value}) => setForm(value),
      showBoundary,
    );
  }, [showBoundary]);
  useEffect(() => {
    form?.setLeft(false);
    return () => form?.setLeft(true);
  }, [form]);
  return form;
}
