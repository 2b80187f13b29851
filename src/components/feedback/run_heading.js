import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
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

function HeadingButton({title, type, tone, icon, style, ...props}) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <AppText type={type} tone={tone} style={styles.name}>
        {title}
      </AppText>
      {icon && <Icon name={icon} tone="muted" size={14} />}
    </Touchable>
  );
}

// Above a line: the section of the run that it starts, which moves all `length`
// lines of it, and the section that its own words hint at.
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
  const hinted =
    !section && sectionNameOf({sectionId: line.hinted_id}, sections);
  return (
    (length > 0 || hinted) && (
      <View style={styles.row}>
        {length > 0 && (
          <HeadingButton
            title={name}
            type="label"
            tone={section ? 'text' : 'muted'}
            icon="down"
            label={`${t('feedback.line.section', {number})}, ${name}`}
            onPress={() => askToMoveLines(form, line, length)}
          />
        )}
        {hinted && (
          <HeadingButton
            title={t('feedback.line.hinted', {section: hinted})}
            type="detail"
            tone="accentText"
            style={styles.hint}
            label={t('feedback.line.hintedLabel', {section: hinted, number})}
            onPress={() => form.moveLines(line, 1, line.hinted_id)}
          />
        )}
      </View>
    )
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    marginTop: -7,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingTop: 10,
    paddingHorizontal: 2,
  },
  hint: {marginLeft: 'auto'},
  name: {flexShrink: 1},
});
