import {ownName} from './entry_name';
import {tellApart} from './namesakes';

// Each project's `name` is its title, told apart from any other's.
export function withShownTitles(projects) {
  const named = tellApart(projects.map(({id, title}) => ({id, name: title})));
  return projects.map((project, at) => ({
    ...project,
    name: ownName(named[at]),
  }));
}

// By id, for those of a catalog.
export const subprojectTitles = ({projects}) =>
  new Map(withShownTitles(projects.slice(1)).map(({id, name}) => [id, name]));
