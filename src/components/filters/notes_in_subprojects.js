import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import {useCountOnlyInSubprojects} from '../../stores/use_cases/notes';
import Button from '../common/button';
import EmptyState from '../common/empty_state';

// Wraps an empty state, and takes its place when the screen is empty because all
// the notes are in subprojects that are left out.
export default observer(function NotesInSubprojects({view, children}) {
  const count = useCountOnlyInSubprojects(view.project_id);
  if (count === undefined) {
    return null;
  }
  return count === 0 || view.with_subprojects ? (
    children
  ) : (
    <EmptyState
      icon="subprojects"
      title={t('filters.inSubprojectsTitle')}
      message={t('filters.inSubprojects', {count})}>
      <Button
        kind="secondary"
        title={t('filters.subprojects')}
        onPress={() => view.update({with_subprojects: true})}
      />
    </EmptyState>
  );
});
