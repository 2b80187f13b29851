import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import LinkRow from '../cells/link_row';
import SwitchRow from '../cells/switch_row';
import AppText from '../common/app_text';
import FileLinkRow from '../files/file_link_row';
import {nameIn, pickEntry} from '../sheets/pickers';
import DayRow from './day_row';

// Whose feedback it is, and what it is on: the part of the form above its lines.
export default observer(function FeedbackDetails({form, catalog}) {
  function pickerFor(facet, save) {
    const chosenId = form[`${facet}Id`];
    const choose = t(`picker.choose.${facet}`);
    const value = nameIn(catalog, facet, chosenId);
    async function pick() {
      const id = await pickEntry(facet, form.projectId, chosenId);
      if (id !== undefined) {
        save(id);
      }
    }
    // New feedback is from someone, so that row asks instead of saying "Unknown".
    const texts =
      facet === 'reader' && !chosenId && !form.original
        ? {title: choose, tone: 'accentText'}
        : {title: t(`facet.${facet}`), value, label: `${choose}, ${value}`};
    return <LinkRow icon={facet} onPress={pick} {...texts} />;
  }

  return (
    <View>
      {pickerFor('reader', readerId => form.update({readerId}))}
      {pickerFor('draft', draftId => form.update({draftId}))}
      {pickerFor('section', form.setSection)}
      <SwitchRow
        icon="project"
        title={t('feedback.readAll')}
        isOn={form.readAll}
        onChange={readAll => form.update({readAll})}
      />
      <DayRow
        title={t('feedback.received')}
        day={form.receivedOn}
        onChange={receivedOn => form.update({receivedOn})}
      />
      <FileLinkRow
        projectId={form.projectId}
        fileId={form.fileId}
        readerId={form.readerId}
        draftId={form.draftId}
        onChange={fileId => form.update({fileId})}
      />
      <AppText type="detail" tone="muted" style={styles.hint}>
        {t('feedback.hint')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({hint: {paddingTop: 14, paddingBottom: 8}});
