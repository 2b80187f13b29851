import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {sectionIdsOf} from '../../rules/note_fields';
import {
  linkFile,
  reassign,
  setFlag,
  setPraise,
  setPriority,
  setStatus,
} from '../../stores/use_cases/notes';
import {formatMoment} from '../../utils/dates';
import {entryName} from '../../wording/entry_name';
import {draftMark} from '../../wording/outline';
import LinkRow from '../cells/link_row';
import SwitchRow from '../cells/switch_row';
import AppText from '../common/app_text';
import Segments from '../common/segments';
import FileLinkRow from '../files/file_link_row';
import {pickAndSave, priorityOptions} from '../sheets/pickers';
import {askSections} from './note_prompts';

// The two ways to close a note. Turning one on turns the other off.
const CLOSED = {complete: 'note.completedOn', declined: 'note.declinedOn'};

// All of a note that is set by a tap, and so is saved by that tap.
export default function NoteProperties({note}) {
  const ids = [note.id];
  const isPraise = note.state === 'praise';

  const {sections, place} = note;
  const marks = [place.former, ...new Set(sections.map(draftMark))];

  const move = facet =>
    pickAndSave(facet, note.projectId, note[`${facet}Id`], id =>
      reassign(ids, `${facet}Id`, id),
    );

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
        onChange={priority => setPriority(ids, priority)}
      />
      <SwitchRow
        icon="praise"
        title={t('status.praise')}
        isOn={isPraise}
        onChange={isOn => setPraise(ids, isOn)}
      />
      <SwitchRow
        icon="flag"
        title={t('note.flag')}
        isOn={note.flagged}
        onChange={flagged => setFlag(ids, flagged)}
      />
      {!isPraise &&
        Object.entries(CLOSED).map(([state, detailKey]) => (
          <SwitchRow
            key={state}
            icon={state}
            title={t(`status.${state}`)}
            detail={
              note.state === state
                ? t(detailKey, {when: formatMoment(note.completedAt)})
                : undefined
            }
            isOn={note.state === state}
            onChange={isOn =>
              setStatus(ids, isOn ? state : 'open', {overrules: true})
            }
          />
        ))}
      <LinkRow
        icon="section"
        title={t('facet.section')}
        value={place.name}
        detail={marks.filter(Boolean).join(' · ') || undefined}
        onPress={() => askSections(ids, sectionIdsOf(note))}
      />
      {['draft', 'reader'].map(facet => (
        <LinkRow
          key={facet}
          icon={facet}
          title={t(`facet.${facet}`)}
          value={entryName(facet, note[facet])}
          onPress={() => move(facet)}
        />
      ))}
      <FileLinkRow
        projectId={note.projectId}
        fileId={note.fileId}
        readerId={note.readerId}
        draftId={note.draftId}
        onChange={fileId => linkFile(ids, fileId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({priority: {marginVertical: 5}});
