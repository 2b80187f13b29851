import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import FloatingButton from '../../components/common/floating_button';
import Segments from '../../components/common/segments';
import {addEntries} from '../../components/outline/outline_actions';
import OutlineList from '../../components/outline/outline_list';
import RenumberBar from '../../components/outline/renumber_bar';
import {t} from '../../locales/i18n';
import {useOutline} from '../../stores/use_cases/outline';
import {COLUMN, GUTTER} from '../../theme/metrics';

const FACETS = ['section', 'draft'];

function Entries({projectId, facet}) {
  const entries = useOutline(projectId, facet);
  const [visit] = useState({});
  if (!entries) {
    return null;
  }
  const add = {
    title: t(`outline.${facet}.add`),
    onPress: () => addEntries(facet, projectId, visit),
  };
  return entries.length === 0 ? (
    <EmptyState
      icon={facet}
      title={t(`outline.${facet}.emptyTitle`)}
      message={t(`outline.${facet}.emptyMessage`)}>
      <Button icon="add" {...add} />
    </EmptyState>
  ) : (
    <>
      <FloatingButton {...add} />
      <RenumberBar
        projectId={projectId}
        facet={facet}
        entries={entries}
        visit={visit}
      />
      <OutlineList facet={facet} entries={entries} visit={visit} />
    </>
  );
}

export default function Outline({route}) {
  const [facet, setFacet] = useState(
    route.params.facet === 'draft' ? 'draft' : 'section',
  );
  return (
    <>
      <View style={styles.facets}>
        <Segments
          label={t('outline.title')}
          options={FACETS.map(id => ({id, title: t(`outline.${id}.tab`)}))}
          value={facet}
          onChange={setFacet}
        />
      </View>
      <View style={styles.entries}>
        <Entries key={facet} projectId={route.params.projectId} facet={facet} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facets: {...COLUMN, paddingHorizontal: GUTTER, paddingTop: 10},
  entries: {flex: 1},
});
