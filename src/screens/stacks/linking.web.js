import {getPathFromState, getStateFromPath} from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import {rowId} from '../../rules/fields';
import {NONE} from '../../rules/filters';
import {ROUTES} from '../../rules/routes';

const CHOICES = Object.assign(
  {},
  ...Object.values(ROUTES).map(route => route.choices),
);

const isUntyped = ([param, value]) =>
  value === NONE ||
  CHOICES[param]?.includes(value) ||
  rowId.safeParse(value).success;

// A browser's history outlives a deletion, so it gets no name that was typed.
function withoutTypedText(address) {
  const {pathname, searchParams} = new URL(address, location.origin);
  const query = String(
    new URLSearchParams([...searchParams].filter(isUntyped)),
  );
  return query ? `${pathname}?${query}` : pathname;
}

function withDefaults(route) {
  const {choices} = ROUTES[route.name];
  return {...route, params: {...mapValues(choices, 0), ...route.params}};
}

// Addresses give a browser its Back button, and keep the screen over a reload.
export const linking = {
  prefixes: [],
  config: {
    screens: mapValues(ROUTES, ({path, tabs}) => ({path, screens: tabs})),
  },

  getPathFromState: (state, config) =>
    withoutTypedText(getPathFromState(state, config)),

  // Puts under the screen the ones that Back should lead to.
  getStateFromPath(address, config) {
    const state = getStateFromPath(withoutTypedText(address), config);
    const route = state?.routes.at(-1);
    if (!route || ['Projects', 'Welcome'].includes(route.name)) {
      return {routes: [{name: 'Projects'}]};
    }
    const projectId = route.name !== 'Project' && route.params?.projectId;
    const project = projectId ? [{name: 'Project', params: {projectId}}] : [];
    return {routes: [{name: 'Projects'}, ...project, withDefaults(route)]};
  },
};
