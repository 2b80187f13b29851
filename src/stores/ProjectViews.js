import {onSnapshot} from 'mobx-state-tree';
import {readValue, removeValue, writeValue} from '../device/small_values';
import {rowId} from '../rules/fields';
import {NONE} from '../rules/filters';
import {nameKey} from '../rules/text';
import {ProjectView} from './models/ProjectView';
import {loadCatalog} from './use_cases/catalog';

const STORAGE_KEY = 'project-views';

const views = new Map();
let remembered = {};

// On a full disk the filters still work; they just aren't remembered.
const remember = () => writeValue(STORAGE_KEY, remembered).catch(() => {});

const isTagName = value => value !== NONE && !rowId.safeParse(value).success;

// Version 0.1.0 remembered a tag filter by the tag's name.
async function replaceTagNames(projectId, filters) {
  const {tag: tags} = await loadCatalog({projectId, withSubprojects: true});
  const rowsOf = name => tags.find(tag => tag.id === nameKey(name))?.rowIds;
  filters.tag = filters.tag.flatMap(value =>
    isTagName(value) ? (rowsOf(value) ?? []) : value,
  );
  await remember();
}

export async function loadProjectViews() {
  remembered = (await readValue(STORAGE_KEY)) ?? {};
  views.clear();
  for (const [projectId, {filters}] of Object.entries(remembered)) {
    if (filters?.tag?.some(isTagName)) {
      await replaceTagNames(projectId, filters);
    }
  }
}

export async function forgetProjectViews() {
  await removeValue(STORAGE_KEY);
  await loadProjectViews();
}

export function viewOf(projectId) {
  if (!views.has(projectId)) {
    const view = ProjectView.create({
      ...remembered[projectId],
      project_id: projectId,
    });
    onSnapshot(view, snapshot => {
      remembered[projectId] = snapshot;
      remember();
    });
    views.set(projectId, view);
  }
  return views.get(projectId);
}
