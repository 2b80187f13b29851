import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {missingSections} from '../../intake/missing_sections';
import {SECTION_NAMES} from '../../intake/section_names';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {placeSections} from '../../stores/use_cases/outline';
import AppText from '../common/app_text';
import Button from '../common/button';
import Field from '../common/field';
import ProblemText from '../common/problem_text';
import Segments from '../common/segments';
import Sheet from '../sheets/sheet';
import {useSheetSubmit} from '../sheets/use_sheet_submit';

const USUAL_RUN = 30;

// New sections go at `index`, or else where a list has them in `outline`. See
// `placeSections` for `drafts`.
export default function AddSectionsSheet({projectId, index, outline, drafts}) {
  const count = outline.length;
  const existing = outline.map(({name}) => name);
  const [way, setWay] = useState('one');
  const [typed, setTyped] = useState({
    name: '',
    contents: '',
    prefix: t('outline.adding.defaultPrefix'),
    from: String(count + 1),
    to: String(count < USUAL_RUN ? USUAL_RUN : count + 10),
  });
  const {names, problem} = SECTION_NAMES[way](typed);
  const all = names.map(name => ({name, index}));
  const missing = missingSections(names, existing).map(addition => ({
    ...addition,
    index: index ?? outline[addition.index]?.index,
  }));
  const repeated = names.length - missing.length;
  // A second "Chapter 8" or "Interlude" is typed on purpose.
  const isOne = way === 'one';
  const additions = isOne ? all : missing;
  const {submit, shownProblem} = useSheetSubmit(
    problem ?? (additions.length === 0 ? {reason: 'all_exist'} : null),
    () => placeSections(projectId, additions, drafts),
  );
  const {submit: submitAll} = useSheetSubmit(problem, () =>
    placeSections(projectId, all, drafts),
  );

  const fieldFor = (field, label, props) => (
    <Field
      label={t(label)}
      value={typed[field]}
      onChangeText={text => setTyped({...typed, [field]: text})}
      {...props}
    />
  );
  const asNumber = {
    inputMode: 'numeric',
    selectTextOnFocus: true,
    style: styles.number,
    onReturn: submit,
  };

  return (
    <Sheet
      title={t('outline.section.add')}
      holdsText={typed.name + typed.contents !== ''}>
      <Segments
        label={t('outline.adding.way')}
        options={Object.keys(SECTION_NAMES).map(id => ({
          id,
          title: t(`outline.adding.${id}`),
        }))}
        value={way}
        onChange={setWay}
      />
      {way === 'one' &&
        fieldFor('name', 'outline.section.name', {
          autoFocus: true,
          onReturn: submit,
        })}
      {way === 'run' && (
        <View style={styles.run}>
          {fieldFor('prefix', 'outline.adding.prefix', {
            style: styles.prefix,
            onReturn: submit,
          })}
          {fieldFor('from', 'outline.adding.from', asNumber)}
          {fieldFor('to', 'outline.adding.to', asNumber)}
        </View>
      )}
      {way === 'list' &&
        fieldFor('contents', 'outline.adding.contents', {
          isTall: true,
          longest: LIMITS.sourceText,
          autoFocus: true,
          placeholder: t('outline.adding.contentsHint'),
        })}
      <ProblemText
        problem={
          shownProblem && {
            message: t(`outline.adding.${shownProblem.reason}`, shownProblem),
          }
        }
      />
      {repeated > 0 && (
        <AppText role="status">
          {t(`outline.adding.${isOne ? 'namesake' : 'existing'}`, {
            count: repeated,
          })}
        </AppText>
      )}
      {names.length > 1 && missing.length > 0 && (
        <AppText type="detail" tone="muted">
          {t('outline.adding.preview', {
            count: missing.length,
            first: missing[0].name,
            last: missing.at(-1).name,
          })}
        </AppText>
      )}
      {(additions.length > 0 || repeated === 0) && (
        <Button
          title={t('outline.adding.submit', {count: additions.length})}
          onPress={submit}
        />
      )}
      {repeated > 0 && !isOne && (
        <Button
          kind="secondary"
          title={t('outline.adding.anyway', {count: names.length})}
          onPress={submitAll}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  run: {flexDirection: 'row', gap: 8},
  prefix: {flex: 2},
  number: {flex: 1},
});
