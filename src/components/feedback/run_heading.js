import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {t} from '../../locales/i18n';
import {entryName} from '../../utils/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Touchable from '../common/touchable';
import {pickEntry} from '../sheets/pickers';

export function sectionNameOf(line, sections) {
  const section = sections.find(({id}) => id === line.sectionId);
  return section && entryName('section', section);
}

export async function askToMoveLines(form, first, count) {
  const sectionId = await pickEntry('section', form.projectId, first.sectionId);
  if (sectionId !== undefined) {
    form.moveLines(first, count, sectionId);
  }
}

// The section of a run of lines. Changing it moves them all.
export default observer(function RunHeading({
  form,
  line,
  number,
  length,
  sections,
}) {
  const section = sectionNameOf(line, sections);
  const name =
    section ??
    (line.heading
      ? t('feedback.line.notAdded', line.place)
      : t('none.section'));
  return (
    <Touchable
      label={`${t('feedback.line.section', {number})}, ${name}`}
      style={styles.heading}
      onPress={() => askToMoveLines(form, line, length)}>
      <AppText
        type="label"
        tone={section ? 'text' : 'muted'}
        style={styles.name}>
        {name}
      </AppText>
      <Icon name="down" tone="muted" size={14} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    marginTop: -7,
    paddingTop: 10,
    paddingLeft: 2,
    paddingRight: 12,
  },
  name: {flexShrink: 1},
});
