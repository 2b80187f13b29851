import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import SwitchRow from '../../components/cells/switch_row';
import AppText from '../../components/common/app_text';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import List from '../../components/common/list';
import NoMatch from '../../components/filters/no_match';
import NotesInSubprojects from '../../components/filters/notes_in_subprojects';
import HeaderOptions from '../../components/header/header_options';
import {hasShareSheet} from '../../device/share_text';
import {t} from '../../locales/i18n';
import {viewOf} from '../../stores/ProjectViews';
import {sharePlan, usePlanPreview} from '../../stores/use_cases/plan';
import {TYPE} from '../../theme/metrics';
import {planParagraphs} from '../../wording/plan_text';

const placeOf = (_, index) => String(index);

const renderRow = ({item: word}) => (
  <AppText selectable style={styles.paragraph}>
    {word()}
  </AppText>
);

function NoPlan({view, isFiltered}) {
  return (
    <NotesInSubprojects view={view}>
      {isFiltered ? (
        <NoMatch view={view} />
      ) : (
        <EmptyState icon="export" textKey="sharedPlan.empty" />
      )}
    </NotesInSubprojects>
  );
}

export default observer(function SharePlan({route}) {
  const view = viewOf(route.params.projectId);
  // Never remembered: names go out only when the writer asks, each time.
  const [withNames, setWithNames] = useState(false);
  const [withNotes, setWithNotes] = useState(false);
  const sharing = useMutation({
    mutationFn: () => sharePlan(view, {withNames, withNotes}),
  });
  const plan = usePlanPreview(view, withNotes);
  const rows = useMemo(
    () => plan && planParagraphs(plan, {withNames}),
    [plan, withNames],
  );
  if (!plan) {
    return null;
  }
  const {cards, works, untagged, isFiltered} = plan.agreement;
  if (cards.length + works.length === 0 && !untagged) {
    return <NoPlan view={view} isFiltered={isFiltered} />;
  }
  return (
    <>
      <HeaderOptions>
        <Button
          kind="link"
          title={t(hasShareSheet ? 'sharedPlan.send' : 'sharedPlan.copy')}
          disabled={sharing.isPending}
          onPress={sharing.mutate}
        />
      </HeaderOptions>
      <List
        role="region"
        aria-label={t('sharedPlan.preview')}
        data={rows}
        keyExtractor={placeOf}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <SwitchRow
              icon="notes"
              title={t('sharedPlan.withNotes')}
              isOn={withNotes}
              onChange={setWithNotes}
            />
            <SwitchRow
              icon="readers"
              title={t('sharedPlan.names')}
              detail={t('sharedPlan.namesDetail')}
              isOn={withNames}
              onChange={setWithNames}
            />
            {[plan.open, plan.declined, plan.praise].some(
              list => list.isShortened,
            ) && (
              <AppText type="detail" tone="muted" style={styles.paragraph}>
                {t('sharedPlan.shortened')}
              </AppText>
            )}
          </>
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  paragraph: {paddingTop: TYPE.body.lineHeight},
});
