import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {FILE_KINDS} from '../../rules/tables';
import {setFileFields} from '../../stores/use_cases/files';
import {GUTTER} from '../../theme/metrics';
import {entryName} from '../../wording/entry_name';
import LinkRow from '../cells/link_row';
import AppText from '../common/app_text';
import Segments from '../common/segments';
import {pickAndSave} from '../sheets/pickers';
import WordOffer from '../word/word_offer';
import {formatSize, whenAdded} from './file_text';
import OpenFileButton from './open_file_button';

// The top of a file's screen. Each choice is saved by its tap.
export default function FileProperties({file}) {
  const pick = facet =>
    pickAndSave(facet, file.projectId, file[facet]?.id ?? null, id =>
      setFileFields(file.id, {[`${facet}Id`]: id}),
    );

  return (
    <View style={styles.column}>
      <View>
        <AppText role="heading" aria-level={2} type="heading">
          {file.name}
        </AppText>
        <AppText type="detail" tone="muted">
          {formatSize(file.sizeBytes)} · {whenAdded(file)}
        </AppText>
      </View>
      <WordOffer file={file} />
      <OpenFileButton fileId={file.id} title={t('files.open')} />
      <View>
        <Segments
          role="radio"
          label={t('files.kind')}
          options={FILE_KINDS.map(id => ({id, title: t(`files.kinds.${id}`)}))}
          value={file.kind}
          style={styles.kinds}
          onChange={kind => setFileFields(file.id, {kind})}
        />
        {['reader', 'draft'].map(facet => (
          <LinkRow
            key={facet}
            icon={facet}
            title={t(`facet.${facet}`)}
            value={
              file[facet] ? entryName(facet, file[facet]) : t('files.notSet')
            }
            onPress={() => pick(facet)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: GUTTER},
  kinds: {marginBottom: 5},
});
