import {readCatalog} from '../../db/catalog';
import {readOnce} from '../changes';
import {useRead} from '../use_read';

// A project's sections, drafts, readers and tags. `scope` is
// `{projectId, withSubprojects}`.
export const useCatalog = scope => useRead(readCatalog, scope);

export const loadCatalog = scope => readOnce(readCatalog, scope);
