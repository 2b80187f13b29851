import {useNavigation} from '@react-navigation/native';
import EmptyState from '../../components/common/empty_state';
import ProjectList from '../../components/projects/project_list';
import {t} from '../../locales/i18n';
import {useCatalog} from '../../stores/use_cases/catalog';

export default function Subprojects({view}) {
  const navigation = useNavigation();
  const parentId = view.project_id;
  if (useCatalog(view.scope)?.project?.parentId) {
    return <EmptyState icon="subprojects" textKey="projects.isSub" />;
  }
  return (
    <ProjectList
      parentId={parentId}
      empty={{icon: 'subprojects', textKey: 'projects.noSubs'}}
      add={{
        title: t('projects.createSub'),
        onPress: () => navigation.navigate('ProjectForm', {parentId}),
      }}
    />
  );
}
