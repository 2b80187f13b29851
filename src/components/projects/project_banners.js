import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import {useHiddenCount} from '../../stores/use_cases/notes';
import {useUnsavedRoutes} from '../../stores/use_cases/unsaved';
import Banner from '../common/banner';
import Button from '../common/button';

export function UnsavedForms({projectId}) {
  const navigation = useNavigation();
  const [route] = useUnsavedRoutes(projectId);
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

const HiddenCount = observer(function Count({view, sessionId}) {
  const count = useHiddenCount({
    ...view.filtered,
    search: view.search,
    sessionId,
  });
  return (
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

export const HiddenNotes = observer(function Hidden({view}) {
  const sessionId = view.saved_session_id;
  return sessionId && <HiddenCount view={view} sessionId={sessionId} />;
});
