import isEqual from 'lodash/isEqual';
import xor from 'lodash/xor';
import {useState} from 'react';
import {renumberer} from '../../intake/renumber';
import {t} from '../../locales/i18n';
import {NAME_FIELDS} from '../../rules/tables';
import {renameEntries} from '../../stores/use_cases/outline';
import {fieldProblem} from '../../wording/field_problem';
import SwitchRow from '../cells/switch_row';
import AppText from '../common/app_text';
import Button from '../common/button';
import ProblemText from '../common/problem_text';
import OptionList from '../sheets/option_list';
import Sheet from '../sheets/sheet';
import {useSheetSubmit} from '../sheets/use_sheet_submit';

// A writer's first draft here is often "Draft 2".
export const STARTS_FROM_ONE = {section: undefined, draft: false};

function findTooLong(facet, renames) {
  const {table, field} = NAME_FIELDS[facet];
  const long = renames.find(({name}) => fieldProblem(table, field, name));
  return long
    ? {message: t('outline.renumbering.tooLong', {name: long.entry.name})}
    : null;
}

// Shows each name that would change. One that is unticked is not counted.
export default function RenumberSheet({facet, entries, next}) {
  const [fromOne, setFromOne] = useState(STARTS_FROM_ONE[facet]);
  const [keptIds, setKeptIds] = useState([]);
  const names = entries.map(({id, name}) => (keptIds.includes(id) ? '' : name));
  const renumber = renumberer(names);
  const mended = renumber(fromOne);
  const mendedFromOne = renumber(true);
  const rows = entries
    .map((entry, index) => ({entry, name: mended[index]}))
    .filter(({entry, name}) => name !== entry.name);
  const renames = rows.filter(({name}) => name !== '');
  const {submit, shownProblem} = useSheetSubmit(
    findTooLong(facet, renames),
    () => renameEntries(facet, renames, next),
  );
  const chosenIds = renames.map(({entry}) => entry.id);

  return (
    <Sheet title={t('outline.renumber')} hasList>
      <AppText type="detail" tone="muted">
        {t(`outline.renumbering.${rows.length > 0 ? 'hint' : 'nothing'}`)}
      </AppText>
      {!isEqual(mendedFromOne, renumber(false)) && (
        <SwitchRow
          title={t('outline.renumbering.fromOne')}
          isOn={isEqual(mended, mendedFromOne)}
          onChange={setFromOne}
        />
      )}
      {rows.length > 0 && (
        <OptionList
          isMultiple
          options={rows.map(({entry, name}) => ({
            id: entry.id,
            title: name || entry.name,
            detail: t(`outline.renumbering.${name ? 'was' : 'kept'}`, {
              name: entry.name,
            }),
          }))}
          chosenIds={() => chosenIds}
          onPress={id => setKeptIds(xor(keptIds, [id]))}
        />
      )}
      <ProblemText problem={shownProblem} />
      {renames.length > 0 && (
        <Button
          title={t(`outline.${facet}.renumber`, {count: renames.length})}
          onPress={submit}
        />
      )}
    </Sheet>
  );
}
