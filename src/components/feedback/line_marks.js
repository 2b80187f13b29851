import {observer} from 'mobx-react';
import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import AppText from '../common/app_text';
import IconButton from '../common/icon_button';
import SuggestedTags from '../tags/suggested_tags';
import {SuggesterContext} from './suggester_context';

const Chips = observer(function LineChips({form, line, number}) {
  const latest = useContext(SuggesterContext);
  const [suggester, setSuggester] = useState(latest);
  if (suggester !== latest && !line.holds_suggestions) {
    setSuggester(latest);
  }
  return (
    <View style={styles.chips}>
      <SuggestedTags
        isOneRow
        suggester={suggester}
        label={t('feedback.line.suggested', {number})}
        text={line.said}
        sectionId={line.sectionId}
        chosen={line.tags}
        onChange={(name, isOn) => form.tapTag(line, name, isOn)}
      />
    </View>
  );
});

// The one row that every line shows: its heart, its tags and what else is set.
export default observer(function LineMarks({form, line, number, isOpen}) {
  const isTagging = line.is_tagging || line.typed_tag !== '';
  const details = isOpen
    ? ''
    : [
        line.priority !== 'none' && t(`priority.${line.priority}`),
        line.location,
      ]
        .filter(Boolean)
        .join('\n');

  function toggleTagging() {
    if (isTagging) {
      line.finishTagging();
    } else {
      form.activate(line);
      line.update({is_tagging: true});
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        role="checkbox"
        icon="praise"
        size={19}
        label={t('feedback.line.praise', {number})}
        checked={line.praise}
        isFilled={line.praise}
        tone={line.praise ? 'praise' : 'muted'}
        onPress={() => line.update({praise: !line.praise})}
      />
      <Chips form={form} line={line} number={number} />
      {details !== '' && (
        <AppText
          type="small"
          tone="muted"
          numberOfLines={2}
          style={styles.details}>
          {details}
        </AppText>
      )}
      <IconButton
        icon="tag"
        size={18}
        tone={isTagging ? 'accentText' : 'muted'}
        label={t('feedback.line.tags', {number})}
        aria-expanded={isTagging}
        onPress={toggleTagging}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  chips: {flex: 1},
  details: {maxWidth: '22%', paddingLeft: 6, textAlign: 'right'},
});
