import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {countHiddenNotes} from '../../db/note_list';
import {readUnsavedRoutes} from '../../db/unsaved';
import {t} from '../../locales/i18n';
import {useRead} from '../../stores/use_read';
import Banner from '../common/banner';
import Button from '../common/button';

// Keeping a form's text changes no row, so this asks again whenever it shows.
const ON_EVERY_VISIT = {staleTime: 0};

export function UnsavedForms({projectId}) {
  const navigation = useNavigation();
  const [route] = useRead(readUnsavedRoutes, {projectId}, ON_EVERY_VISIT) ?? [];
  return (
    route && (
      <Banner
        icon="edit"
        message={t([`unsaved.${route.name}`, 'unsaved.other'])}>
        <Button
          kind="link"
          title={t('unsaved.continue')}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      </Banner>
    )
  );
}

export const HiddenNotes = observer(function Hidden({view}) {
  const sessionId = view.saved_session_id;
  const count = useRead(
    countHiddenNotes,
    {...view.filtered, search: view.search, sessionId},
    {enabled: sessionId !== null},
  );
  return (
    sessionId !== null &&
    count > 0 && (
      <Banner icon="alert" message={t('filters.hidden', {count})}>
        <Button
          kind="link"
          title={t('filters.show')}
          onPress={view.clearFilters}
        />
      </Banner>
    )
  );
});
