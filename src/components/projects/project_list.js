import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';
import {readProjects} from '../../db/projects';
import {useRead} from '../../stores/use_read';
import GroupHeading from '../cells/group_heading';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import FloatingButton from '../common/floating_button';
import List from '../common/list';
import ProjectCard from './project_card';

const ARCHIVED = {id: 'archived'};

// The top-level projects, or one project's subprojects.
export default function ProjectList({parentId = null, empty, create}) {
  const {t} = useTranslation();
  const projects = useRead(readProjects, {parentId});
  if (!projects) {
    return null;
  }
  if (projects.length === 0) {
    return (
      <EmptyState {...empty}>
        <Button icon="add" {...create} />
      </EmptyState>
    );
  }
  const [archived, active] = partition(projects, 'archived');
  return (
    <>
      <List
        data={archived.length > 0 ? [...active, ARCHIVED, ...archived] : active}
        getItemType={item => String(item === ARCHIVED)}
        renderItem={({item}) =>
          item === ARCHIVED ? (
            <GroupHeading title={t('projects.archived')} />
          ) : (
            <ProjectCard project={item} />
          )
        }
      />
      <FloatingButton {...create} />
    </>
  );
}
