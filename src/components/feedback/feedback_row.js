import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {formatDay} from '../../utils/dates';
import {entryName, ownName} from '../../wording/entry_name';
import MoreButton from '../cells/more_button';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Touchable from '../common/touchable';
import {feedbackActions} from './feedback_actions';

// One feedback, listed under its reader.
export default function FeedbackRow({feedback}) {
  const {id, projectId, reader, draft, receivedOn, subproject} = feedback;
  const actions = feedbackActions(useNavigation(), {projectId, sessionId: id});
  const day = [subproject, formatDay(receivedOn), draft && ownName(draft)]
    .filter(Boolean)
    .join(' · ');
  const label = t('feedback.rowLabel', {
    reader: entryName('reader', reader),
    day,
  });
  return (
    <View style={styles.row}>
      <Touchable label={label} style={styles.body} onPress={actions[0].onPress}>
        <Icon name="source" tone="accentText" size={18} />
        <AppText type="detail" tone="accentText" style={styles.text}>
          {t('feedback.named', {day})}
        </AppText>
      </Touchable>
      <MoreButton name={label} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 13,
    paddingLeft: 14,
  },
  text: {flex: 1},
});
