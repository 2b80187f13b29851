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
import {GUTTER} from '../../theme/metrics';
import {planParagraphs} from '../../wording/plan_text';

const placeOf = (_, index) => String(index);

const renderParagraph = ({item: word}) => (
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
        <EmptyState
          icon="export"
          title={t('sharedPlan.emptyTitle')}
          message={t('sharedPlan.emptyMessage')}
        />
      )}
    </NotesInSubprojects>
  );
}

export default observer(function SharePlan({route}) {
  const view = viewOf(route.params.projectId);
  // Never remembered: names go out only when the writer asks, each time.
  const [withNames, setWithNames] = useState(false);
  const sharing = useMutation({mutationFn: () => sharePlan(view, {withNames})});
  const plan = usePlanPreview(view);
  const title = t('sharedPlan.title');
  const paragraphs = useMemo(
    () => (plan ? planParagraphs(plan, {withNames}) : []),
    [plan, withNames],
  );
  if (paragraphs.length <= 1) {
    return (
      <>
        <HeaderOptions title={title} />
        {plan && <NoPlan view={view} isFiltered={plan.agreement.isFiltered} />}
      </>
    );
  }

  const isShortened = [plan.open, plan.declined, plan.praise].some(
    list => list.shown > list.notes.length,
  );
  return (
    <>
      <HeaderOptions title={title}>
        <Button
          kind="link"
          title={t(hasShareSheet ? 'sharedPlan.share' : 'sharedPlan.copy')}
          disabled={sharing.isPending}
          onPress={sharing.mutate}
        />
      </HeaderOptions>
      <List
        role="region"
        aria-label={t('sharedPlan.preview')}
        data={paragraphs}
        keyExtractor={placeOf}
        renderItem={renderParagraph}
        ListHeaderComponent={
          <>
            <SwitchRow
              icon="readers"
              title={t('sharedPlan.names')}
              detail={t('sharedPlan.namesDetail')}
              isOn={withNames}
              onChange={setWithNames}
            />
            {isShortened && (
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

const styles = StyleSheet.create({paragraph: {paddingTop: GUTTER}});
