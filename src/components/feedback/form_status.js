import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import {useWaiting} from '../../stores/use_cases/feedback_form';
import Banner from '../common/banner';
import Button from '../common/button';
import UnsavedBanner from '../common/unsaved_banner';
import {askAndDiscard, askAndSaveAll} from './save_questions';

// Why Save did nothing, for as long as that holds; or else that the text is kept.
export default observer(function FormStatus({form, onClosed}) {
  const {count} = useWaiting(form);
  const faulty = form.has_tried_saving ? form.faulty_lines : [];
  if (faulty.length > 0) {
    const first = form.shown.indexOf(faulty[0]) + 1;
    const message = t('feedback.blocked', {count: faulty.length, first});
    return <Banner icon="alert" tone="danger" message={message} />;
  }
  const next = count > 0 ? t('feedback.waiting', {count}) : undefined;
  return (
    <UnsavedBanner
      form={form}
      message={form.work ? t('feedback.copying') : next}
      onDiscard={async () => (await askAndDiscard(form, count)) && onClosed()}>
      {count > 0 && !form.original && (
        <Button
          actsOnce
          kind="link"
          title={t('feedback.all.save')}
          onPress={async () =>
            (await askAndSaveAll(form)) && onClosed({hasNewNotes: true})
          }
        />
      )}
    </UnsavedBanner>
  );
});
