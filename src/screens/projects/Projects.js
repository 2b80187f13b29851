import {observer} from 'mobx-react';
import EvictionBanner from '../../components/backup/eviction_banner';
import IconButton from '../../components/common/icon_button';
import HeaderOptions from '../../components/header/header_options';
import OpenExample from '../../components/projects/open_example';
import ProjectList from '../../components/projects/project_list';
import {t} from '../../locales/i18n';
import Account from '../../stores/Account';
import Premium from '../../stores/Premium';
import Sync from '../../stores/Sync';
import {useSyncProgress} from '../../stores/SyncStatus';
import {needsPremiumToCreate} from '../../stores/use_cases/projects';

// "No projects yet" is said only once it is known that the account has none.
function whyEmpty({hasPulled, isMidPull}) {
  if ((hasPulled && !isMidPull) || !Account.owns_data) {
    return 'none';
  }
  if (Sync.is_on) {
    return Sync.is_offline || Sync.is_failing ? 'notFetched' : 'fetching';
  }
  return Premium.has_ended ? 'premiumEnded' : 'none';
}

export default observer(function Projects({navigation}) {
  const progress = useSyncProgress();
  const reason = progress && whyEmpty(progress);

  const create = async () =>
    (await needsPremiumToCreate())
      ? navigation.navigate('Premium', {forNewProject: true})
      : navigation.navigate('ProjectForm');

  return (
    <>
      <HeaderOptions>
        <IconButton
          icon="settings"
          label={t('projects.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </HeaderOptions>
      <EvictionBanner />
      <ProjectList
        empty={
          reason && {
            icon: reason === 'none' ? 'project' : 'sync',
            textKey: `projects.${reason}`,
          }
        }
        add={{title: t('projects.create'), onPress: create}}>
        <OpenExample />
      </ProjectList>
    </>
  );
});
