import {useState} from 'react';
import {t} from '../../locales/i18n';
import {setDraftsOf} from '../../stores/use_cases/outline';
import {entryName} from '../../wording/entry_name';
import Button from '../common/button';
import OptionList from '../sheets/option_list';
import {optionFor} from '../sheets/pickers';
import Sheet from '../sheets/sheet';
import {useSheetSubmit} from '../sheets/use_sheet_submit';

// A section is in a run of at least one draft, from `first` up to `end`. So a
// tick fills any gap, and unticking a middle draft cuts the section there.
function toggled({first, end}, at) {
  if (at < first || at >= end) {
    return {first: Math.min(first, at), end: Math.max(end, at + 1)};
  }
  return at > first
    ? {first, end: at}
    : {first: Math.min(at + 1, end - 1), end};
}

export default function SectionDraftsSheet({section, drafts}) {
  const [run, setRun] = useState({
    first: (section.addedIn?.number ?? 1) - 1,
    end: section.cutIn ? section.cutIn.number - 1 : drafts.length,
  });
  const ids = drafts.map(({id}) => id);
  const {submit} = useSheetSubmit(null, () =>
    setDraftsOf(section, {
      addedIn: ids[run.first],
      cutIn: ids[run.end] ?? null,
    }),
  );
  return (
    <Sheet
      title={t('outline.whichDraftsTitle', {
        name: entryName('section', section),
      })}
      hasList>
      <OptionList
        isMultiple
        options={drafts.map(optionFor)}
        chosenIds={() => ids.slice(run.first, run.end)}
        onPress={id => setRun(toggled(run, ids.indexOf(id)))}
      />
      <Button title={t('action.done')} onPress={submit} />
    </Sheet>
  );
}
