import {observer} from 'mobx-react';
import {newReader} from '../../intake/authors';
import {t} from '../../locales/i18n';
import {nameKey} from '../../rules/text';
import {closeMatches} from '../../utils/close_names';
import {ownName} from '../../wording/entry_name';
import {fieldProblem} from '../../wording/field_problem';
import Pill from '../common/pill';

const MOST_OFFERS = 2;

// Until a reader is chosen, offers whoever signed the pasted message: first the
// known readers whom that name may mean, and then a new one.
export default observer(function SignedReaderPill({form, readers}) {
  const name = form.reader_chosen ? '' : form.signed_by;
  if (name === '' || fieldProblem('readers', 'name', name)) {
    return null;
  }
  const same = readers.filter(reader => nameKey(reader.name) === nameKey(name));
  const offers =
    same.length > 0
      ? same
      : [...closeMatches(readers, name).slice(0, MOST_OFFERS), {name}];
  const take = ({id}) =>
    form.undoably(t('feedback.signedTaken'), () =>
      form.setDetails(id ? {readerId: id} : {new_reader: newReader(name)}),
    );
  return offers.map(reader => (
    <Pill
      key={reader.id ?? name}
      actsOnce
      icon="reader"
      text={t('feedback.signedBy', {name: ownName(reader)})}
      onPress={() => take(reader)}
    />
  ));
});
