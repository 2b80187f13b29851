import {onSnapshot} from 'mobx-state-tree';
import {readValue, removeValue, writeValue} from '../device/small_values';
import {ProjectView} from './models/ProjectView';

const STORAGE_KEY = 'project-views';

const views = new Map();
let remembered = {};

export async function loadProjectViews() {
  remembered = (await readValue(STORAGE_KEY)) ?? {};
  views.clear();
}

// Tag filters are tag names, so erasing the device's data has to take them too.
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
      // On a full disk the filters still work; they just aren't remembered.
      writeValue(STORAGE_KEY, remembered).catch(() => {});
    });
    views.set(projectId, view);
  }
  return views.get(projectId);
}
