import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import DraftComparison from '../../components/agreement/draft_comparison';
import SectionMap from '../../components/agreement/section_map';
import TagCards from '../../components/agreement/tag_cards';
import {useOpenNotes} from '../../components/agreement/use_open_notes';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import Segments from '../../components/common/segments';
import AddFeedbackButton from '../../components/feedback/add_feedback_button';
import FilterStrip from '../../components/filters/filter_strip';
import NoMatch from '../../components/filters/no_match';
import {readAgreement} from '../../db/agreement';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {useRead} from '../../stores/use_read';
import {COLUMN, GUTTER} from '../../theme/metrics';

const VIEWS = ['tag', 'section', 'draft'];

const CardsOrMap = observer(function Counts({view}) {
  const navigation = useNavigation();
  const projectId = view.project_id;
  const openNotes = useOpenNotes(projectId, 'agreement');
  const agreement = useRead(readAgreement, view.filtered);
  if (!agreement) {
    return null;
  }
  const {cards, untagged, hasSections, isFiltered} = agreement;
  const isMap = view.agreement_by === 'section';
  const nextStep = (icon, key, button) => (
    <EmptyState
      icon={icon}
      title={t(`agreement.${key}Title`)}
      message={t(`agreement.${key}Message`)}>
      {button && <Button kind="secondary" {...button} />}
    </EmptyState>
  );

  if (isMap && !hasSections) {
    return nextStep('section', 'noSections', {
      title: t('agreement.addSections'),
      onPress: () => navigation.navigate('Outline', {projectId}),
    });
  }
  if (cards.length === 0 && !untagged) {
    return isFiltered ? (
      <NoMatch view={view} />
    ) : (
      nextStep('agreement', 'empty')
    );
  }
  if (isMap && cards.length === 0) {
    return nextStep('tag', 'noTags', {
      title: t('agreement.tagPrompt'),
      onPress: () => openNotes({tag: NONE}),
    });
  }
  const Layout = isMap ? SectionMap : TagCards;
  return <Layout agreement={agreement} onOpen={openNotes} />;
});

export default observer(function Agreement({view}) {
  const by = view.agreement_by;
  return (
    <>
      <FilterStrip view={view} />
      <View style={styles.views}>
        <Segments
          label={t('agreement.views')}
          options={VIEWS.map(id => ({id, title: t(`agreement.by.${id}`)}))}
          value={by}
          onChange={id => view.update({agreement_by: id})}
        />
      </View>
      {/* On the map it would cover cells. */}
      {by !== 'section' && <AddFeedbackButton projectId={view.project_id} />}
      {by === 'draft' ? (
        <DraftComparison view={view} />
      ) : (
        <CardsOrMap view={view} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  views: {...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 10},
});
