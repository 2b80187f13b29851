import {t} from '../../locales/i18n';
import {
  discardAllForms,
  discardForm,
  isReadyToSave,
  joinsUnknown,
  saveAllForms,
  saveFeedbackForm,
} from '../../stores/use_cases/feedback_form';
import {setReader} from '../../stores/use_cases/feedback_lines';
import {outlineOf} from '../../wording/outline';
import {discardQuestion} from '../common/unsaved_banner';
import {pickForForm, pickReading} from '../sheets/pickers';
import {ask} from '../sheets/prompts';

// The first is the main one.
const choicesOf = titles =>
  Object.entries(titles)
    .filter(([, key]) => key)
    .map(([id, key], at) => ({
      id,
      title: t(key),
      kind: at === 0 ? 'primary' : 'secondary',
    }));

export async function askForPart(form) {
  const readSections = await pickReading(form, form.readSections);
  if (readSections) {
    form.setDetails({readSections});
  }
  return readSections?.length > 0;
}

// These two resolve to whether Save goes on.
async function askWho(form) {
  if (!(await joinsUnknown(form))) {
    return true;
  }
  const answer = await ask({
    title: t('feedback.who.title'),
    message: t('feedback.who.message'),
    choices: choicesOf({
      choose: 'picker.choose.reader',
      unknown: 'feedback.who.unknown',
    }),
  });
  if (answer === 'choose') {
    await pickForForm(form, 'reader', undefined, id => setReader(form, id));
  }
  return answer === 'unknown' || form.reader_chosen;
}

async function askWhatWasRead(form, catalog) {
  if (!form.reader_chosen || form.has_reading || form.written.length > 0) {
    return true;
  }
  const answer = await ask({
    title: t('feedback.reading.title'),
    message: t('feedback.reading.message'),
    choices: choicesOf({
      all: 'feedback.readAll',
      part: outlineOf(catalog, form.draftId).length > 0 && 'feedback.readPart',
      unknown: 'feedback.reading.unknown',
    }),
  });
  if (answer === 'all') {
    form.setDetails({readAll: true});
  }
  return answer === 'part' ? askForPart(form) : answer !== undefined;
}

// These resolve to whether the form has closed.
export const askAndSave = async (form, catalog) =>
  (await isReadyToSave(form)) &&
  (await askWho(form)) &&
  (await askWhatWasRead(form, catalog)) &&
  saveFeedbackForm(form);

export const askAndSaveAll = async form =>
  (await isReadyToSave(form, {mayOverflow: true})) &&
  (await askWho(form)) &&
  saveAllForms(form);

export async function askAndDiscard(form, waiting) {
  const question = discardQuestion();
  const all = {
    id: 'all',
    title: t('feedback.all.discard', {count: waiting + 1}),
    kind: 'dangerLink',
  };
  const answer = await ask({
    ...question,
    choices: [...question.choices, ...(waiting > 0 ? [all] : [])],
  });
  return answer && (answer === 'all' ? discardAllForms : discardForm)(form);
}
