import {StyleSheet, View} from 'react-native';
import {reassignNote, setNotesStatus, updateNotes} from '../../db/notes';
import {t} from '../../locales/i18n';
import {change} from '../../stores/changes';
import {formatMoment} from '../../utils/dates';
import LinkRow from '../cells/link_row';
import SwitchRow from '../cells/switch_row';
import AppText from '../common/app_text';
import Segments from '../common/segments';
import FileLinkRow from '../files/file_link_row';
import {nameIn, pickEntry, priorityOptions} from '../sheets/pickers';

const PLACES = [
  {
    facet: 'section',
    field: 'sectionId',
    save: (tx, id, changes) => updateNotes(tx, [id], changes),
  },
  {facet: 'draft', field: 'draftId', save: reassignNote},
  {facet: 'reader', field: 'readerId', save: reassignNote},
];

// All of a note that is set by a tap, and so is saved by that tap.
export default function NoteProperties({note, catalog}) {
  const update = fields => change(tx => updateNotes(tx, [note.id], fields));

  async function move({facet, field, save}) {
    const id = await pickEntry(facet, note.projectId, note[field]);
    if (id !== undefined) {
      await change(tx => save(tx, note.id, {[field]: id}));
    }
  }

  return (
    <View>
      <AppText aria-hidden type="label" tone="muted">
        {t('priority.title')}
      </AppText>
      <Segments
        role="radio"
        label={t('priority.title')}
        options={priorityOptions()}
        value={note.priority}
        style={styles.priority}
        onChange={priority => update({priority})}
      />
      <SwitchRow
        icon="flag"
        title={t('note.flag')}
        isOn={note.flagged}
        onChange={flagged => update({flagged})}
      />
      <SwitchRow
        icon="complete"
        title={t('note.complete')}
        detail={
          note.completedAt &&
          t('note.completedOn', {when: formatMoment(note.completedAt)})
        }
        isOn={note.status === 'complete'}
        onChange={isOn =>
          change(tx =>
            setNotesStatus(tx, [note.id], isOn ? 'complete' : 'open'),
          )
        }
      />
      {PLACES.map(place => (
        <LinkRow
          key={place.facet}
          icon={place.facet}
          title={t(`facet.${place.facet}`)}
          value={nameIn(catalog, place.facet, note[place.field])}
          onPress={() => move(place)}
        />
      ))}
      <FileLinkRow
        projectId={note.projectId}
        fileId={note.fileId}
        readerId={note.readerId}
        draftId={note.draftId}
        onChange={fileId => update({fileId})}
      />
    </View>
  );
}

const styles = StyleSheet.create({priority: {marginVertical: 5}});
