import {useNavigation} from '@react-navigation/native';
import {ownName} from '../../wording/entry_name';
import ActionRow from '../cells/action_row';
import MoreButton from '../cells/more_button';
import Row from '../cells/row';
import {fileActions} from './file_actions';
import {describeFile, shortName} from './file_text';

export default function FileRow({file}) {
  const navigation = useNavigation();
  const {id: fileId, projectId} = file;
  const name = ownName(file);
  const actions = fileActions(file);
  return (
    <ActionRow id={fileId} name={name} actions={actions}>
      <Row
        icon={file.kind === 'feedback' ? 'source' : 'file'}
        title={shortName(file)}
        detail={describeFile(file)}
        onPress={() => navigation.navigate('FileDetail', {projectId, fileId})}>
        <MoreButton name={name} actions={actions} />
      </Row>
    </ActionRow>
  );
}
