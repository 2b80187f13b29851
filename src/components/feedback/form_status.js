import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import Banner from '../common/banner';
import UnsavedBanner from '../common/unsaved_banner';

// Why Save did nothing, for as long as that holds; or else that the text is kept.
export default observer(function FormStatus({form}) {
  const faulty = form.has_tried_saving ? form.faulty_lines : [];
  return faulty.length > 0 ? (
    <Banner
      icon="alert"
      tone="danger"
      message={t('feedback.blocked', {
        count: faulty.length,
        first: form.lines.indexOf(faulty[0]) + 1,
      })}
    />
  ) : (
    <UnsavedBanner form={form} />
  );
});
