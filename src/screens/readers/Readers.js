import {useNavigation} from '@react-navigation/native';
import partition from 'lodash/partition';
import GrowingList from '../../components/common/growing_list';
import ReaderRow from '../../components/readers/reader_row';
import {t} from '../../locales/i18n';
import {useReaders} from '../../stores/use_cases/readers';

export default function Readers({view: {project_id: projectId}}) {
  const navigation = useNavigation();
  const readers = useReaders(projectId);
  const [own, others] = partition(readers, 'isInProject');
  const add = () => navigation.navigate('ReaderProfile', {projectId});
  return (
    readers && (
      <GrowingList
        add={{title: t('readers.add'), onPress: add}}
        empty={{icon: 'readers', textKey: 'readers.empty'}}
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
    )
  );
}
