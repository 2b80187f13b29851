import {useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import {useWaitingCount} from '../../stores/use_cases/feedback_form';
import Banner from '../common/banner';
import UnsavedBanner from '../common/unsaved_banner';

// Why Save did nothing, for as long as that holds; or else that the text is kept.
export default observer(function FormStatus({form, onDiscarded}) {
  const waiting = useWaitingCount(useRoute().params);
  const faulty = form.has_tried_saving ? form.faulty_lines : [];
  if (faulty.length > 0) {
    return (
      <Banner
        icon="alert"
        tone="danger"
        message={t('feedback.blocked', {
          count: faulty.length,
          first: form.shown.indexOf(faulty[0]) + 1,
        })}
      />
    );
  }
  const next =
    waiting > 0 && form.leads_on
      ? t('feedback.waiting', {count: waiting})
      : undefined;
  return (
    <UnsavedBanner
      form={form}
      onDiscarded={onDiscarded}
      message={form.file_copy ? t('feedback.copying') : next}
    />
  );
});
