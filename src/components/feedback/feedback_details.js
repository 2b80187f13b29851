import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import SwitchRow from '../cells/switch_row';
import Pill from '../common/pill';
import ImportProgress from '../files/import_progress';
import {nameIn, pickForForm} from '../sheets/pickers';
import WordImport from '../word/word_import';
import DayPill from './day_pill';
import SignedReaderPill from './signed_reader_pill';
import SourceFilePill from './source_file_pill';

// Whose feedback it is, and what it is on: the part of the form above its lines.
export default observer(function FeedbackDetails({form, catalog}) {
  function pickerFor(facet) {
    const field = `${facet}Id`;
    const choose = t(`picker.choose.${facet}`);
    const value = nameIn(catalog, facet, form[field]);
    const pick = () =>
      pickForForm(form, facet, form[field], id =>
        form.setDetails({[field]: id}),
      );
    // New feedback is from someone, so that pill asks instead of saying "Unknown".
    const texts =
      facet === 'reader' && !form.readerId && !form.original
        ? {text: choose, isActive: true}
        : {icon: facet, text: value, label: `${choose}, ${value}`};
    return <Pill onPress={pick} {...texts} />;
  }

  return (
    <View style={styles.details}>
      <View style={styles.pills}>
        {pickerFor('reader')}
        <SignedReaderPill form={form} readers={catalog.reader} />
        {pickerFor('draft')}
        {pickerFor('section')}
        <DayPill
          title={t('feedback.received')}
          day={form.receivedOn}
          onChange={receivedOn => form.setDetails({receivedOn})}
        />
        <SourceFilePill form={form} />
      </View>
      <ImportProgress projectId={form.projectId} />
      <SwitchRow
        title={t('feedback.readAll')}
        isOn={form.readAll}
        onChange={readAll => form.setDetails({readAll})}
      />
      <WordImport form={form} sections={catalog.section} />
    </View>
  );
});

const styles = StyleSheet.create({
  details: {paddingTop: 4},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
