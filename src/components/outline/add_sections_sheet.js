import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {addSections} from '../../db/sections';
import {t} from '../../locales/i18n';
import {change} from '../../stores/changes';
import {SECTION_NAMES} from '../../intake/section_names';
import AppText from '../common/app_text';
import Button from '../common/button';
import Field from '../common/field';
import ProblemText from '../common/problem_text';
import Segments from '../common/segments';
import Sheet from '../sheets/sheet';
import {useSheetSubmit} from '../sheets/use_sheet_submit';

const USUAL_RUN = 30;

// `index` is where they go, and `count` is how many sections there are now.
export default function AddSectionsSheet({projectId, index, count}) {
  const [way, setWay] = useState('one');
  const [typed, setTyped] = useState({
    name: '',
    contents: '',
    prefix: t('outline.adding.defaultPrefix'),
    from: String(count + 1),
    to: String(count < USUAL_RUN ? USUAL_RUN : count + 10),
  });
  const {names, problem} = SECTION_NAMES[way](typed);
  const {submit, shownProblem} = useSheetSubmit(problem, () =>
    change(tx => addSections(tx, projectId, names, index)),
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
      {names.length > 1 && (
        <AppText type="detail" tone="muted">
          {t('outline.adding.preview', {first: names[0], last: names.at(-1)})}
        </AppText>
      )}
      <Button
        title={t('outline.adding.submit', {count: names.length})}
        onPress={submit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  run: {flexDirection: 'row', gap: 8},
  prefix: {flex: 2},
  number: {flex: 1},
});
