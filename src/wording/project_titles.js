import {ownName} from './entry_name';
import {tellApart} from './namesakes';

// Each project's `name` is its title, told apart from any other's.
export const withShownTitles = projects =>
  tellApart(projects.map(project => ({...project, name: project.title}))).map(
    ({apart, ...project}) => ({
      ...project,
      name: ownName({name: project.name, apart}),
    }),
  );

// By id, for those of a catalog.
export const subprojectTitles = ({projects}) =>
  new Map(withShownTitles(projects.slice(1)).map(({id, name}) => [id, name]));
