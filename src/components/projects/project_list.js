import partition from 'lodash/partition';
import {t} from '../../locales/i18n';
import {useProjects} from '../../stores/use_cases/projects';
import {useProjectsWithUnsavedFeedback} from '../../stores/use_cases/unsaved';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import FloatingButton from '../common/floating_button';
import GroupedList from '../common/grouped_list';
import ProjectCard from './project_card';

// The top-level projects, or one project's subprojects. `empty` may arrive late,
// and the children are further ways out of it.
export default function ProjectList({
  parentId = null,
  empty,
  create,
  children,
}) {
  const projects = useProjects(parentId);
  const unsavedIds = useProjectsWithUnsavedFeedback();
  if (!projects) {
    return null;
  }
  if (projects.length === 0) {
    return (
      empty && (
        <EmptyState {...empty}>
          <Button icon="add" {...create} />
          {children}
        </EmptyState>
      )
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
        renderRow={project => (
          <ProjectCard
            project={project}
            hasUnsaved={unsavedIds.includes(project.id)}
          />
        )}
      />
      <FloatingButton {...create} />
    </>
  );
}
