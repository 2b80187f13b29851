import {getStateFromPath} from '@react-navigation/native';

const PROJECT = 'projects/:projectId';

// Addresses give a browser its Back button, and keep the screen over a reload.
export const linking = {
  prefixes: [],
  config: {
    screens: {
      Welcome: 'welcome',
      Projects: '',
      ProjectForm: 'projects/form',
      Project: {
        path: PROJECT,
        screens: {
          Notes: '',
          Agreement: 'agreement',
          Files: 'files',
          Readers: 'readers',
          Subprojects: 'subprojects',
        },
      },
      FeedbackForm: `${PROJECT}/feedback`,
      NoteDetail: `${PROJECT}/notes/:noteId`,
      NoteGroup: `${PROJECT}/group`,
      Outline: `${PROJECT}/outline`,
      Tags: `${PROJECT}/tags`,
      FileDetail: `${PROJECT}/files/:fileId`,
      ReaderProfile: `${PROJECT}/reader`,
      SharePlan: `${PROJECT}/plan`,
      Settings: 'settings',
      RecentlyDeleted: 'settings/deleted',
      SignIn: 'sign-in',
      ChangePassword: 'password',
      Premium: 'premium',
    },
  },

  // Puts under the screen the ones that Back should lead to.
  getStateFromPath(path, config) {
    const route = getStateFromPath(path, config)?.routes.at(-1);
    if (!route || ['Projects', 'Welcome'].includes(route.name)) {
      return undefined;
    }
    const projectId = route.name !== 'Project' && route.params?.projectId;
    const project = projectId ? [{name: 'Project', params: {projectId}}] : [];
    return {routes: [{name: 'Projects'}, ...project, route]};
  },
};
