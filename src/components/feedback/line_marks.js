import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {isQuestion} from '../../intake/paste/sentences';
import {t} from '../../locales/i18n';
import {finishTagging, setTag} from '../../stores/use_cases/feedback_lines';
import AppText from '../common/app_text';
import IconButton from '../common/icon_button';
import {nameIn} from '../sheets/pickers';
import SuggestedTags from '../tags/suggested_tags';
import {SuggesterContext} from './suggester_context';

// "Not really" means little without its question.
const saidIn = ({summary, comment}) =>
  comment && isQuestion(comment) ? `${summary}\n${comment}` : summary;

function Chips({form, line, number}) {
  const latest = useContext(SuggesterContext);
  const [suggester, setSuggester] = useState(latest);
  if (suggester !== latest && form.held_key !== line.key) {
    setSuggester(latest);
  }

  // The finger goes from a chip to the next line's, so those hold still.
  function tap(name, isOn) {
    form.update({held_key: form.neighbourOf(line.key, 1)?.key});
    setTag(form, line.key, name, isOn);
  }

  return (
    <SuggestedTags
      isOneRow
      suggester={suggester}
      label={t('feedback.line.suggested', {number})}
      text={saidIn(line)}
      sectionId={line.sectionId}
      chosen={line.tags}
      style={styles.chips}
      onChange={tap}
    />
  );
}

// The one row that every line shows: its heart, its tags and what else is set.
export default function LineMarks({catalog, isOpen, isTagging, ...props}) {
  const {form, line, number} = props;
  const details = [
    line.reader && nameIn(catalog, 'reader', line.reader.id),
    !isOpen && line.priority !== 'none' && t(`priority.${line.priority}`),
    !isOpen && line.location,
  ].filter(Boolean);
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
        onPress={() => form.editLine(line.key, {praise: !line.praise})}
      />
      <Chips {...props} />
      {details.length > 0 && (
        <AppText
          type="small"
          tone="muted"
          numberOfLines={2}
          style={styles.details}>
          {details.join('\n')}
        </AppText>
      )}
      <IconButton
        icon="tag"
        size={18}
        tone={isTagging ? 'accentText' : 'muted'}
        label={t('feedback.line.tags', {number})}
        aria-expanded={isTagging}
        onPress={() =>
          isTagging ? finishTagging(form) : form.activate(line.key, true)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  chips: {flex: 1},
  details: {maxWidth: '22%', paddingLeft: 6, textAlign: 'right'},
});
