import IconButton from '../../components/common/icon_button';
import HeaderOptions from '../../components/header/header_options';
import ProjectList from '../../components/projects/project_list';
import {isAtFreeLimit} from '../../db/projects';
import {t} from '../../locales/i18n';
import {readOnce} from '../../stores/changes';
import Premium from '../../stores/Premium';

export default function Projects({navigation}) {
  async function create() {
    const needsPremium =
      !Premium.is_unlocked && (await readOnce(isAtFreeLimit));
    navigation.navigate(needsPremium ? 'Premium' : 'ProjectForm');
  }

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
