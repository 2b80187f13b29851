import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {percentOf} from '../../rules/percent';
import {cardStyle} from '../../theme/card';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {formatMoment} from '../../utils/dates';
import ActionRow from '../cells/action_row';
import MoreButton from '../cells/more_button';
import AppText from '../common/app_text';
import Meter from '../common/meter';
import Touchable from '../common/touchable';
import {projectActions} from './project_actions';

export default function ProjectCard({project, hasUnsaved}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {
    id,
    name: title,
    description,
    notes,
    open,
    complete,
    declined,
    praise,
  } = project;
  const actions = projectActions(navigation, project);
  const counts = [
    t('count.notes', {count: notes}),
    t('count.open', {count: open}),
    t('count.complete', {count: complete}),
    declined > 0 && t('count.wontChange', {count: declined}),
    praise > 0 && t('count.praised', {count: praise}),
  ].filter(Boolean);
  const unsaved = hasUnsaved && t('projects.unsaved');
  const changed = t('projects.changed', {
    when: formatMoment(project.changedAt),
  });
  return (
    <ActionRow id={id} name={title} actions={actions} style={styles.spacing}>
      <View style={[styles.card, project.archived && styles.archived]}>
        <Touchable
          label={[title, description, ...counts, unsaved, changed]
            .filter(Boolean)
            .join(', ')}
          style={styles.body}
          onPress={() => navigation.push('Project', {projectId: id})}>
          <AppText type="title">{title}</AppText>
          {description !== '' && (
            <AppText numberOfLines={2}>{description}</AppText>
          )}
          {open + complete > 0 && (
            <Meter
              percent={percentOf(complete, open + complete)}
              style={styles.meter}
            />
          )}
          <AppText type="detail" tone="muted">
            {counts.join(' · ')}
          </AppText>
          {unsaved && (
            <AppText type="detail" tone="accentText">
              {unsaved}
            </AppText>
          )}
          <AppText type="small" tone="muted">
            {changed}
          </AppText>
        </Touchable>
        <MoreButton name={title} actions={actions} />
      </View>
    </ActionRow>
  );
}

const useStyles = themedStyles(colors => ({
  spacing: {marginTop: GUTTER},
  card: {...cardStyle(colors), flexDirection: 'row', alignItems: 'flex-start'},
  archived: {borderColor: colors.border, backgroundColor: colors.strip},
  body: {flex: 1, gap: 3, padding: 12, paddingRight: 0},
  meter: {height: 6, marginVertical: 5},
}));
