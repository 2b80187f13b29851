import {StyleSheet} from 'react-native';
import {t} from '../../locales/i18n';
import {sectionIdsOf} from '../../rules/note_fields';
import {moveLines} from '../../stores/use_cases/feedback_lines';
import {sectionsIn} from '../../wording/form_sections';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Touchable from '../common/touchable';
import {pickSectionsForForm} from '../sheets/pickers';

export const askToMoveLines = (form, first, count) =>
  pickSectionsForForm(form, sectionIdsOf(first), ids =>
    moveLines(form, first.key, count, ids),
  );

// Above the first line of a run: its sections, which move all `length` lines.
export default function RunHeading({
  form,
  catalog,
  draftId,
  line,
  number,
  length,
}) {
  const sections = sectionsIn(catalog, draftId, sectionIdsOf(line));
  const missing =
    line.missing.length > 0 &&
    t('feedback.line.notAdded', {
      heading: line.missing.join(', '),
      count: line.missing.length,
    });
  const name =
    [sections, missing].filter(Boolean).join(' · ') || t('none.section');
  return (
    <Touchable
      label={`${t('feedback.line.section', {number})}, ${name}`}
      style={styles.button}
      onPress={() => askToMoveLines(form, line, length)}>
      <AppText
        type="label"
        tone={sections ? 'text' : 'muted'}
        style={styles.name}>
        {name}
      </AppText>
      <Icon name="down" tone="muted" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    marginTop: -7,
    paddingTop: 10,
    paddingHorizontal: 2,
  },
  name: {flexShrink: 1},
});
