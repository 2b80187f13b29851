import {observer} from 'mobx-react';
import {missingNames} from '../../intake/missing_names';
import {t} from '../../locales/i18n';
import {useWaiting} from '../../stores/use_cases/feedback_form';
import {addMissingNames} from '../../stores/use_cases/intake';
import Banner from '../common/banner';
import Button from '../common/button';
import UnsavedBanner from '../common/unsaved_banner';
import {askAndDiscard, askAndSaveAll} from './save_questions';

// Offers the sections and drafts that this form, or one behind it, waits for.
const MissingNames = observer(function Missing({form, catalog, wanted}) {
  const {section, draft} = missingNames(catalog, form.wanted, wanted);
  const count = section.length + draft.length;
  const names = [
    section.length > 0 &&
      t('feedback.missing.sections', {count: section.length}),
    draft.length > 0 && t('feedback.missing.drafts', {count: draft.length}),
  ]
    .filter(Boolean)
    .join(t('feedback.missing.and'));
  const kind =
    draft.length === 0 ? 'Chapters' : section.length > 0 ? 'Both' : 'Drafts';
  return (
    count > 0 && (
      <Banner
        icon="section"
        message={t('feedback.missing.message', {count, names})}>
        <Button
          actsOnce
          kind="link"
          title={t(`feedback.missing.add${kind}`, {count})}
          onPress={() =>
            addMissingNames(form, t('feedback.missing.added', {names}))
          }
        />
      </Banner>
    )
  );
});

// Why Save did nothing, for as long as that holds; or else that the text is kept.
export default observer(function FormStatus({form, catalog, onClosed}) {
  const {count, wanted} = useWaiting(form);
  const faulty = form.has_tried_saving ? form.faulty_lines : [];
  const discard = async () =>
    (await askAndDiscard(form, count)) && onClosed({hasNewNotes: false});
  const saveAll = async () =>
    (await askAndSaveAll(form)) && onClosed({hasNewNotes: true});
  const message = form.work
    ? t('feedback.copying')
    : count > 0
      ? t('feedback.waiting', {count})
      : undefined;
  return (
    <>
      <MissingNames form={form} catalog={catalog} wanted={wanted} />
      {faulty.length > 0 ? (
        <Banner
          icon="alert"
          tone="danger"
          message={t('feedback.blocked', {
            count: faulty.length,
            first: form.shown.indexOf(faulty[0]) + 1,
          })}
        />
      ) : (
        <UnsavedBanner form={form} message={message} onDiscard={discard}>
          {count > 0 && !form.original && (
            <Button
              actsOnce
              kind="link"
              title={t('feedback.all.save')}
              onPress={saveAll}
            />
          )}
        </UnsavedBanner>
      )}
    </>
  );
});
