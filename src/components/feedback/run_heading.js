import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Touchable from '../common/touchable';
import {pickForForm} from '../sheets/pickers';

export function sectionNameOf(line, sections) {
  const section = sections.find(({id}) => id === line.sectionId);
  return section && entryName('section', section);
}

export const askToMoveLines = (form, first, count) =>
  pickForForm(form, 'section', first.sectionId, id =>
    form.moveLines(first, count, id),
  );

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
// lines of it, and the section that `hintLength` lines from it hint at.
export default observer(function RunHeading({
  form,
  line,
  number,
  length,
  hintLength,
  sections,
}) {
  const section = sectionNameOf(line, sections);
  const name =
    section ??
    (line.heading
      ? t('feedback.line.notAdded', line.place)
      : t('none.section'));
  const hinted =
    !section &&
    hintLength > 0 &&
    sectionNameOf({sectionId: line.hinted_id}, sections);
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
            title={t('feedback.line.hinted', {
              section: hinted,
              count: hintLength,
            })}
            type="detail"
            tone="accentText"
            style={styles.hint}
            label={t('feedback.line.hintedLabel', {
              section: hinted,
              number,
              count: hintLength,
            })}
            onPress={() => form.moveLines(line, hintLength, line.hinted_id)}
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
