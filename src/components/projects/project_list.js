import partition from 'lodash/partition';
import {t} from '../../locales/i18n';
import {useProjects} from '../../stores/use_cases/projects';
import {useProjectsWithUnsavedFeedback} from '../../stores/use_cases/unsaved';
import GrowingList from '../common/growing_list';
import ProjectCard from './project_card';

// The top-level projects, or one project's subprojects.
export default function ProjectList({parentId = null, ...list}) {
  const projects = useProjects(parentId);
  const unsavedIds = useProjectsWithUnsavedFeedback();
  const [archived, active] = partition(projects, 'archived');
  return (
    projects && (
      <GrowingList
        {...list}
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
    )
  );
}
