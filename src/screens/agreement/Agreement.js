import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import DraftComparison from '../../components/agreement/draft_comparison';
import SectionMap from '../../components/agreement/section_map';
import TagCards from '../../components/agreement/tag_cards';
import {useOpenNotes} from '../../components/agreement/use_open_notes';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import IconButton from '../../components/common/icon_button';
import Segments from '../../components/common/segments';
import NoMatch from '../../components/filters/no_match';
import NotesInSubprojects from '../../components/filters/notes_in_subprojects';
import {t} from '../../locales/i18n';
import {useAgreement} from '../../stores/use_cases/agreement';
import {COLUMN, GUTTER, TOUCH_TARGET} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';

const VIEWS = ['tag', 'section', 'draft'];

const nextStep = (icon, key, button) => (
  <EmptyState icon={icon} textKey={`agreement.${key}`}>
    {button && <Button kind="secondary" {...button} />}
  </EmptyState>
);

const CardsOrMap = observer(function Counts({view}) {
  const navigation = useNavigation();
  const projectId = view.project_id;
  const openNotes = useOpenNotes(projectId, 'agreement');
  const [agreement, readWhole] = useAgreement(view);
  if (!agreement) {
    return null;
  }
  const {cards, works, untagged, hasSections, isFiltered} = agreement;
  const isMap = view.agreement_by === 'section';
  const hasTags = cards.length + works.length > 0;
  const noSections =
    isMap &&
    !hasSections &&
    nextStep('section', 'noSections', {
      title: t('agreement.addSections'),
      onPress: () => navigation.navigate('Outline', {projectId}),
    });

  if (!hasTags && !untagged) {
    return (
      <NotesInSubprojects view={view}>
        {noSections ||
          (isFiltered ? (
            <NoMatch view={view} />
          ) : (
            nextStep('agreement', 'empty')
          ))}
      </NotesInSubprojects>
    );
  }
  if (noSections) {
    return noSections;
  }
  if (isMap && !hasTags) {
    return nextStep('tag', 'noTags', {
      title: t('agreement.tagPrompt'),
      onPress: () => openNotes({tag: untagged.tag}),
    });
  }
  const Layout = isMap ? SectionMap : TagCards;
  return (
    <Layout
      agreement={agreement}
      view={view}
      onOpen={openNotes}
      onNeedsDetails={readWhole}
    />
  );
});

export default observer(function Agreement({view}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const by = view.agreement_by;
  return (
    <>
      <View style={styles.toolbar}>
        <Segments
          label={t('agreement.views')}
          options={VIEWS.map(id => ({id, title: t(`agreement.by.${id}`)}))}
          value={by}
          style={styles.views}
          onChange={id => view.update({agreement_by: id})}
        />
        {/* A floating button would hide figures. */}
        <IconButton
          icon="add"
          tone="onAccent"
          label={t('feedback.add')}
          style={styles.add}
          onPress={() =>
            navigation.navigate('FeedbackForm', {projectId: view.project_id})
          }
        />
      </View>
      {by === 'draft' ? (
        <DraftComparison view={view} />
      ) : (
        <CardsOrMap view={view} />
      )}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  toolbar: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 4,
  },
  views: {flex: 1},
  add: {
    alignItems: 'center',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.accent,
  },
}));
