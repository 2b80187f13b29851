import {
  readProjectsWithUnsavedFeedback,
  readUnsavedRoutes,
} from '../../db/unsaved';
import {useRead} from '../use_read';

// Keeping a form's text changes no row, so these ask again whenever they show.
const ON_EVERY_VISIT = {staleTime: 0};

export const useUnsavedRoutes = projectId =>
  useRead(readUnsavedRoutes, {projectId}, ON_EVERY_VISIT) ?? [];

export const useProjectsWithUnsavedFeedback = () =>
  useRead(readProjectsWithUnsavedFeedback, {}, ON_EVERY_VISIT) ?? [];
