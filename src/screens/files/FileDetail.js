import range from 'lodash/range';
import {useMemo} from 'react';
import GroupHeading from '../../components/cells/group_heading';
import MoreButton from '../../components/cells/more_button';
import AppText from '../../components/common/app_text';
import EmptyState from '../../components/common/empty_state';
import List from '../../components/common/list';
import {fileActions} from '../../components/files/file_actions';
import FileProperties from '../../components/files/file_properties';
import LinkedNote from '../../components/files/linked_note';
import HeaderOptions from '../../components/header/header_options';
import {t} from '../../locales/i18n';
import {useFile} from '../../stores/use_cases/files';

export default function FileDetail({navigation, route}) {
  const file = useFile(route.params.fileId);
  const count = file?.notes ?? 0;
  const places = useMemo(() => range(count), [count]);
  return (
    <>
      <HeaderOptions>
        {file && (
          <MoreButton
            name={file.name}
            actions={fileActions(file, navigation.goBack)}
          />
        )}
      </HeaderOptions>
      {file === null && (
        <EmptyState
          icon="file"
          title={t('files.goneTitle')}
          message={t('files.goneMessage')}
        />
      )}
      {file && (
        <List
          data={places}
          keyExtractor={String}
          renderItem={({item}) => <LinkedNote file={file} place={item} />}
          ListHeaderComponent={
            <>
              <FileProperties file={file} />
              <GroupHeading title={t('files.linked', {count})} />
            </>
          }
          ListEmptyComponent={
            <AppText tone="muted">{t('files.howToLink')}</AppText>
          }
        />
      )}
    </>
  );
}
