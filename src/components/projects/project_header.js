import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {t} from '../../locales/i18n';
import {menuAction} from '../cells/menu_action';
import MoreButton from '../cells/more_button';
import IconButton from '../common/icon_button';
import HeaderOptions from '../header/header_options';
import {editProjectAction} from './project_actions';

// Setting a header draws the whole stack again, so it waits for a new title.
export default memo(function ProjectHeader({projectId, title}) {
  const navigation = useNavigation();
  const opening = screen => () => navigation.navigate(screen, {projectId});
  const actions = [
    menuAction('sharedPlan.title', 'export', opening('SharePlan')),
    editProjectAction(navigation, projectId),
    menuAction('tags.manage', 'tag', opening('Tags')),
  ];
  return (
    <HeaderOptions title={title}>
      <IconButton
        icon="section"
        label={t('outline.title')}
        onPress={opening('Outline')}
      />
      <MoreButton name={title} actions={actions} />
    </HeaderOptions>
  );
});
