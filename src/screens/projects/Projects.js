import IconButton from '../../components/common/icon_button';
import HeaderOptions from '../../components/header/header_options';
import ProjectList from '../../components/projects/project_list';
import {t} from '../../locales/i18n';
import {needsPremiumToCreate} from '../../stores/use_cases/projects';

export default function Projects({navigation}) {
  const create = async () =>
    navigation.navigate(
      (await needsPremiumToCreate()) ? 'Premium' : 'ProjectForm',
    );

  return (
    <>
      <HeaderOptions title={t('projects.title')}>
        <IconButton
          icon="settings"
          label={t('projects.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </HeaderOptions>
      <ProjectList
        empty={{
          icon: 'project',
          title: t('projects.emptyTitle'),
          message: t('projects.emptyMessage'),
        }}
        create={{title: t('projects.create'), onPress: create}}
      />
    </>
  );
}
