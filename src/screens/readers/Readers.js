import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import FloatingButton from '../../components/common/floating_button';
import GroupedList from '../../components/common/grouped_list';
import ReaderRow from '../../components/readers/reader_row';
import {t} from '../../locales/i18n';
import {useReaders} from '../../stores/use_cases/readers';

export default function Readers({view}) {
  const navigation = useNavigation();
  const projectId = view.project_id;
  const readers = useReaders(projectId);
  const add = {
    title: t('readers.add'),
    onPress: () => navigation.navigate('ReaderProfile', {projectId}),
  };
  if (readers?.length === 0) {
    return (
      <EmptyState
        icon="readers"
        title={t('readers.emptyTitle')}
        message={t('readers.emptyMessage')}>
        <Button icon="add" {...add} />
      </EmptyState>
    );
  }
  const [own, others] = partition(readers, 'isInProject');
  return (
    readers && (
      <>
        <FloatingButton {...add} />
        <GroupedList
          groups={[
            {title: t('readers.own'), items: own},
            {title: t('readers.others'), items: others},
          ]}
          renderRow={reader => (
            <ReaderRow
              projectId={projectId}
              reader={reader}
              canMerge={readers.length > 1}
            />
          )}
        />
      </>
    )
  );
}
