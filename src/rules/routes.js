const PROJECT = 'projects/:projectId';

// Every screen, for the navigator, the browser's addresses, the service worker
// and the server. Creating opens a modal and editing pushes a screen, so a form
// is a modal unless it has its `editedParam`. `choices` are the words that a
// param may hold in an address, with its default first.
export const ROUTES = {
  Projects: {path: ''},
  Welcome: {path: 'welcome'},
  ProjectForm: {path: 'projects/form', editedParam: 'editedId'},
  Project: {
    path: PROJECT,
    tabs: {
      Notes: '',
      Agreement: 'agreement',
      Files: 'files',
      Readers: 'readers',
      Subprojects: 'subprojects',
    },
  },
  FeedbackForm: {path: `${PROJECT}/feedback`, editedParam: 'sessionId'},
  NoteDetail: {path: `${PROJECT}/notes/:noteId`},
  NoteGroup: {
    path: `${PROJECT}/group`,
    choices: {from: ['agreement', 'praise', 'comparison', 'outline']},
  },
  Outline: {path: `${PROJECT}/outline`, choices: {facet: ['section', 'draft']}},
  Tags: {path: `${PROJECT}/tags`},
  FileDetail: {path: `${PROJECT}/files/:fileId`},
  ReaderProfile: {path: `${PROJECT}/reader`, editedParam: 'readerId'},
  SharePlan: {path: `${PROJECT}/plan`},
  Settings: {path: 'settings'},
  RecentlyDeleted: {path: 'settings/deleted'},
  SignIn: {path: 'sign-in'},
  ChangePassword: {path: 'password'},
  Premium: {path: 'premium'},
};

const folders = Object.values(ROUTES).map(({path}) => path.split('/')[0]);

// The addresses at which the server, or the service worker when the server
// can't, answers with the app. All others, the API's among them, are left alone.
export const APP_PATHS = [
  '/index.html',
  ...new Set(
    folders.flatMap(name => (name ? [`/${name}`, `/${name}/*`] : '/')),
  ),
];
