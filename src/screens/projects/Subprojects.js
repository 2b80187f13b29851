import {useNavigation} from '@react-navigation/native';
import EmptyState from '../../components/common/empty_state';
import ProjectList from '../../components/projects/project_list';
import {t} from '../../locales/i18n';
import {useCatalog} from '../../stores/use_cases/catalog';

export default function Subprojects({view}) {
  const navigation = useNavigation();
  const parentId = view.project_id;
  if (useCatalog(view.scope)?.project?.parentId) {
    return (
      <EmptyState
        icon="subprojects"
        title={t('projects.isSubTitle')}
        message={t('projects.isSubMessage')}
      />
    );
  }
  return (
    <ProjectList
      parentId={parentId}
      empty={{
        icon: 'subprojects',
        title: t('projects.noSubsTitle'),
        message: t('projects.noSubsMessage'),
      }}
      create={{
        title: t('projects.createSub'),
        onPress: () => navigation.navigate('ProjectForm', {parentId}),
      }}
    />
  );
}
