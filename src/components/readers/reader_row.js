import {useNavigation} from '@react-navigation/native';
import {t} from '../../locales/i18n';
import ActionRow from '../cells/action_row';
import MoreButton from '../cells/more_button';
import Row from '../cells/row';
import {askAndDeleteReader} from './reader_deletion';

export default function ReaderRow({projectId, reader}) {
  const navigation = useNavigation();
  const {id: readerId, name, email, phone, notes, isInProject} = reader;
  const open = () =>
    navigation.navigate('ReaderProfile', {projectId, readerId});
  const actions = [
    {title: t('readers.edit'), icon: 'edit', onPress: open},
    {
      title: t('action.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => askAndDeleteReader(reader),
    },
  ];
  return (
    <ActionRow id={readerId} name={name} actions={actions}>
      <Row
        icon="reader"
        title={name}
        value={isInProject ? t('count.notes', {count: notes}) : undefined}
        detail={email || phone || undefined}
        onPress={open}>
        <MoreButton name={name} actions={actions} />
      </Row>
    </ActionRow>
  );
}
