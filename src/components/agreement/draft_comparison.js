import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {hasFilters, NO_FILTERS, NONE} from '../../rules/filters';
import {
  giveDraftToFeedback,
  useComparison,
} from '../../stores/use_cases/agreement';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import Icon from '../common/icon';
import List from '../common/list';
import Pill from '../common/pill';
import NoMatch from '../filters/no_match';
import {choose} from '../sheets/prompts';
import {optionFor} from '../sheets/pickers';
import Caveat, {CAVEAT_LINE} from './caveat';
import ComparisonRow from './comparison_row';
import {useOpenNotes} from './use_open_notes';

const keyOf = row => row.tag.id;

const ignoresFilters = ({draft, status, priority, flagged}) =>
  hasFilters({...NO_FILTERS, draft, status, priority, flagged});

// Feedback with no draft is in no comparison.
function Undrafted({comparison: {drafts, undrafted}, projectId}) {
  const text = t('comparison.undrafted', {count: undrafted});
  async function pick() {
    const id = await choose({title: text, options: drafts.map(optionFor)});
    if (id) {
      await giveDraftToFeedback(projectId, id);
    }
  }
  return (
    undrafted > 0 &&
    drafts.length > 0 && (
      <Caveat text={text} action={t('comparison.giveDraft')} onPress={pick} />
    )
  );
}

export default observer(function DraftComparison({view}) {
  const navigation = useNavigation();
  const projectId = view.project_id;
  const openNotes = useOpenNotes(projectId, 'comparison');
  const [comparison, readWhole] = useComparison(view);
  if (!comparison) {
    return null;
  }
  const {drafts, earlier, later, newer, untagged, rows, isFiltered} =
    comparison;
  const undrafted = <Undrafted comparison={comparison} projectId={projectId} />;
  if (!rows) {
    return (
      <EmptyState icon="draft" textKey="comparison.empty">
        <Button
          kind="secondary"
          title={t('comparison.addDrafts')}
          onPress={() =>
            navigation.navigate('Outline', {projectId, facet: 'draft'})
          }
        />
        {undrafted}
      </EmptyState>
    );
  }

  function pickerFor(side, draft, other) {
    const title = t(`comparison.${side}`);
    const name = entryName('draft', draft);
    async function pick() {
      const options = drafts.filter(({id}) => id !== other.id).map(optionFor);
      const id = await choose({title, options, chosen: draft.id});
      if (id) {
        view.update({compared_drafts: [id, other.id]});
      }
    }
    return (
      <View style={styles.side}>
        <Pill
          opensSheet
          text={name}
          label={`${title}, ${name}`}
          onPress={pick}
        />
      </View>
    );
  }

  const header = (
    <>
      <View style={styles.pair}>
        {pickerFor('earlier', earlier, later)}
        <Icon name="forward" tone="muted" size={18} />
        {pickerFor('later', later, earlier)}
      </View>
      <AppText type="small" tone="muted" style={styles.scope}>
        {t('comparison.scope')}
        {ignoresFilters(view.filters) && ` ${t('comparison.ignored')}`}
        {view.with_subprojects && ` ${t('comparison.ownOnly')}`}
      </AppText>
      <View style={CAVEAT_LINE}>
        {newer && (
          <Caveat
            text={t('comparison.newer', {draft: entryName('draft', newer)})}
            action={t('comparison.compareNewer')}
            onPress={() => view.update({compared_drafts: [later.id, newer.id]})}
          />
        )}
        {untagged > 0 && (
          <Caveat
            text={t('comparison.untagged', {
              draft: entryName('draft', later),
              count: untagged,
            })}
            action={t('agreement.tagThem')}
            onPress={() => openNotes({tag: {id: NONE}, draft: later.id})}
          />
        )}
        {undrafted}
      </View>
    </>
  );

  const empty = isFiltered ? (
    <NoMatch view={view} />
  ) : (
    <EmptyState
      icon="tag"
      title={t('agreement.noTagsTitle')}
      message={t('comparison.noRows')}
    />
  );

  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      renderItem={({item}) => (
        <ComparisonRow
          row={item}
          comparison={comparison}
          onOpen={openNotes}
          onNeedsDetails={readWhole}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
  side: {maxWidth: '44%'},
  scope: {textAlign: 'center'},
});
