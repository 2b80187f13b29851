import {useNavigation, useRoute} from '@react-navigation/native';
import pick from 'lodash/pick';
import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import FileImports from '../../stores/FileImports';
import {loadFile, setFileFields} from '../../stores/use_cases/files';
import {readForForm, takeIntoForm} from '../../stores/use_cases/word';
import Button from '../common/button';
import {ProgressRow} from '../files/import_progress';
import {askWhatToTake} from './ask_what_to_take';
import MissingChapters from './missing_chapters';

// The feedback form's way in for a Word file. With the route's `wordFileId`, it
// starts on that stored file.
export default function WordImport({form, sections}) {
  const navigation = useNavigation();
  const {wordFileId} = useRoute().params;
  const [reading, setReading] = useState(null);

  async function review(file) {
    const show = fraction =>
      setReading({name: file.name, percent: Math.floor(100 * fraction)});
    show(0);
    const found = await readForForm(form, file, show);
    setReading(null);
    return found && !form.is_left ? askWhatToTake(found) : null;
  }

  // A file that is refused, or that nothing is taken from, is not kept.
  async function importPicked() {
    let taken;
    const fileId = await FileImports.pickAndKeep(
      {...pick(form, ['projectId', 'draftId']), kind: 'feedback'},
      {accept: async file => (taken = await review(file)) && {}},
    );
    if (fileId) {
      await takeIntoForm(form, taken, fileId);
    }
  }

  const importStored = useEffectEvent(async id => {
    navigation.setParams({wordFileId: undefined});
    const file = await loadFile(id);
    if (!file) {
      return;
    }
    form.update({
      readerId: file.reader?.id ?? null,
      draftId: file.draft?.id ?? form.draftId,
    });
    const taken = await review({id, name: file.name});
    if (taken) {
      await setFileFields(id, {kind: 'feedback'});
      await takeIntoForm(form, taken, id);
    }
  });

  useEffect(() => {
    if (wordFileId) {
      importStored(wordFileId);
    }
  }, [wordFileId]);

  return (
    <View>
      {reading ? (
        <ProgressRow
          title={t('word.reading', reading)}
          percent={reading.percent}
        />
      ) : (
        <Button
          kind="link"
          icon="importFile"
          title={t('word.import')}
          actsOnce
          style={styles.button}
          onPress={importPicked}
        />
      )}
      <MissingChapters form={form} sections={sections} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', marginLeft: -8},
});
