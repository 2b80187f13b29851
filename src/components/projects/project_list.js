import partition from 'lodash/partition';
import {readProjects} from '../../db/projects';
import {t} from '../../locales/i18n';
import {useRead} from '../../stores/use_read';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import FloatingButton from '../common/floating_button';
import GroupedList from '../common/grouped_list';
import ProjectCard from './project_card';

// The top-level projects, or one project's subprojects.
export default function ProjectList({parentId = null, empty, create}) {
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
      <GroupedList
        groups={[
          {items: active},
          {title: t('projects.archived'), items: archived},
        ]}
        renderRow={project => <ProjectCard project={project} />}
      />
      <FloatingButton {...create} />
    </>
  );
}
