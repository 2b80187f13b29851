import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {homeOf} from '../../rules/filters';
import {
  setDraft,
  setReader,
  setSection,
} from '../../stores/use_cases/feedback_lines';
import {sectionsIn} from '../../wording/form_sections';
import SwitchRow from '../cells/switch_row';
import Button from '../common/button';
import Pill from '../common/pill';
import {nameIn, pickForForm} from '../sheets/pickers';
import DayPill from './day_pill';
import MissingNames from './missing_names';
import {askForPart} from './save_questions';
import SignedReaderPill from './signed_reader_pill';
import SourceFilePill from './source_file_pill';
import {takePickedFile} from './take_in';

// Whose feedback it is, and what it is on: the part of the form above its lines.
export default observer(function FeedbackDetails({form, catalog}) {
  const {draftId, sectionId, readSections, new_draft: newDraft} = form;
  const nameOf = facet =>
    nameIn(catalog, facet, homeOf(catalog, facet, form[`${facet}Id`]));
  const read = sectionsIn(catalog, draftId, readSections);

  function pickerFor(facet, value, onPick) {
    const choose = t(`picker.choose.${facet}`);
    const texts = value
      ? {icon: facet, text: value, label: `${choose}, ${value}`}
      : {text: choose, isActive: true};
    return (
      <Pill
        {...texts}
        onPress={() => pickForForm(form, facet, form[`${facet}Id`], onPick)}
      />
    );
  }

  // New feedback is from someone, so its pill asks instead of saying "Unknown".
  const reader =
    form.new_reader?.name ??
    ((form.readerId || form.original) && nameOf('reader'));
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        {pickerFor('reader', reader, id => setReader(form, id))}
        <SignedReaderPill form={form} readers={catalog.reader} />
        {pickerFor(
          'draft',
          newDraft ? t('feedback.newDraft', {name: newDraft}) : nameOf('draft'),
          id => setDraft(form, catalog, id),
        )}
        {pickerFor(
          'section',
          sectionsIn(catalog, draftId, [sectionId]) ?? t('none.section'),
          id => setSection(form, id),
        )}
        <DayPill
          title={t('feedback.received')}
          day={form.receivedOn}
          onChange={receivedOn => form.setDetails({receivedOn})}
        />
        <SourceFilePill form={form} />
      </View>
      <SwitchRow
        title={t('feedback.readAll')}
        isOn={form.readAll}
        onChange={readAll => form.setDetails({readAll})}
      />
      <View style={[styles.row, styles.links]}>
        <Button
          actsOnce
          kind="link"
          icon="importFile"
          title={t('word.import')}
          disabled={form.work !== null}
          onPress={() => takePickedFile(form)}
        />
        {catalog.section.length > 0 && !form.readAll && (
          <Button
            kind="link"
            title={
              read
                ? t('feedback.readPartOf', {sections: read})
                : t('feedback.readPart')
            }
            style={styles.part}
            onPress={() => askForPart(form)}
          />
        )}
      </View>
      <MissingNames form={form} catalog={catalog} />
    </View>
  );
});

const styles = StyleSheet.create({
  details: {paddingTop: 4},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  links: {justifyContent: 'space-between', marginHorizontal: -8},
  part: {maxWidth: '100%'},
});
