import AsyncStorage from '@react-native-async-storage/async-storage';
import {onSnapshot} from 'mobx-state-tree';
import {ProjectView} from './models/ProjectView';

const STORAGE_KEY = 'project-views';

const views = new Map();
let remembered = {};

export async function loadProjectViews() {
  remembered = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
  views.clear();
}

// Tag filters are tag names, so erasing the device's data has to take them too.
export async function forgetProjectViews() {
  await AsyncStorage.removeItem(STORAGE_KEY);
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
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(remembered)).catch(
        () => {},
      );
    });
    views.set(projectId, view);
  }
  return views.get(projectId);
}
