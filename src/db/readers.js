import {v7 as newId} from 'uuid';
import {cleanText} from '../rules/text';
import {saveRows} from './core/write';

export async function createReader(
  tx,
  {name, email = null, phone = null, info = ''},
) {
  const id = newId();
  await saveRows(tx, 'readers', [
    {id, name: cleanText(name), email, phone, info},
  ]);
  return id;
}
