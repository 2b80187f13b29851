import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {t} from '../../locales/i18n';
import MoreButton from '../cells/more_button';
import IconButton from '../common/icon_button';
import HeaderOptions from '../header/header_options';
import {editProjectAction} from './project_actions';

// Setting a header draws the whole stack again, so it waits for a new title.
export default memo(function ProjectHeader({projectId, title}) {
  const navigation = useNavigation();
  const actions = [
    editProjectAction(navigation, projectId),
    {
      title: t('tags.manage'),
      icon: 'tag',
      onPress: () => navigation.navigate('Tags', {projectId}),
    },
  ];
  return (
    <HeaderOptions title={title}>
      <IconButton
        icon="section"
        label={t('outline.title')}
        onPress={() => navigation.navigate('Outline', {projectId})}
      />
      <MoreButton name={title} actions={actions} />
    </HeaderOptions>
  );
});
