import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {t} from '../../locales/i18n';
import {menuAction} from '../cells/menu_action';
import MoreButton from '../cells/more_button';
import IconButton from '../common/icon_button';
import HeaderOptions from '../header/header_options';
import {editProjectAction} from './project_actions';

export default memo(function ProjectHeader({projectId, title}) {
  const navigation = useNavigation();
  const opening = screen => () => navigation.navigate(screen, {projectId});
  const actions = [
    menuAction('screen.SharePlan', 'export', opening('SharePlan')),
    editProjectAction(navigation, projectId),
    menuAction('tags.manage', 'tag', opening('Tags')),
  ];
  return (
    <HeaderOptions title={title}>
      <IconButton
        icon="section"
        label={t('screen.Outline')}
        onPress={opening('Outline')}
      />
      <MoreButton name={title} actions={actions} />
    </HeaderOptions>
  );
});
