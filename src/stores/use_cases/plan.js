import {readPlan} from '../../db/plan';
import {shareTextFile} from '../../device/share';
import {hasShareSheet, shareText} from '../../device/share_text';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import {planText} from '../../wording/plan_text';
import {readOnce} from '../changes';
import Notices from '../Notices';
import {useRead} from '../use_read';

const PREVIEWED_NOTES = 100;

// Android passes only so much text between apps. A longer plan goes as a file.
const LONGEST_MESSAGE = 100_000;

export const usePlanPreview = (view, withNotes) =>
  useRead(readPlan, {...view.filtered, withNotes, limit: PREVIEWED_NOTES});

async function send(title, text) {
  if (hasShareSheet && text.length > LONGEST_MESSAGE) {
    await shareTextFile({
      name: `${title}.txt`,
      mimeType: 'text/plain',
      produce: write => write(text),
    });
  } else {
    await shareText({title, text});
  }
}

export async function sharePlan(view, {withNames, withNotes}) {
  Notices.clearFailure();
  const plan = await readOnce(readPlan, {...view.filtered, withNotes});
  try {
    await send(
      t('sharedPlan.heading', {title: plan.title}),
      planText(plan, {withNames}),
    );
    if (!hasShareSheet) {
      showToast(t('sharedPlan.copied'));
    }
  } catch {
    Notices.showFailure(t('sharedPlan.failed'));
  }
}
