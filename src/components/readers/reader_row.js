import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {t} from '../../locales/i18n';
import {ownName} from '../../wording/entry_name';
import {menuAction} from '../cells/menu_action';
import MenuRow from '../cells/menu_row';
import {askAndDeleteReader} from './reader_deletion';
import {askAndMergeReader} from './reader_merging';

export default memo(function ReaderRow({projectId, reader, canMerge}) {
  const navigation = useNavigation();
  const {id: readerId, email, phone, notes, isInProject} = reader;
  const open = () =>
    navigation.navigate('ReaderProfile', {projectId, readerId});
  const actions = [
    menuAction('readers.edit', 'edit', open),
    canMerge &&
      menuAction('readers.merge', 'merge', () =>
        askAndMergeReader(projectId, reader),
      ),
    menuAction('action.delete', 'delete', () => askAndDeleteReader(reader)),
  ].filter(Boolean);
  return (
    <MenuRow
      id={readerId}
      icon="reader"
      title={ownName(reader)}
      actions={actions}
      value={isInProject ? t('count.notes', {count: notes}) : undefined}
      detail={email || phone || undefined}
      onPress={open}
    />
  );
});
