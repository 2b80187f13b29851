import truncate from 'lodash/truncate';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import Account from '../../stores/Account';
import AccountData from '../../stores/AccountData';
import Preferences from '../../stores/Preferences';
import Premium from '../../stores/Premium';
import Sync from '../../stores/Sync';
import {reportUnexpected} from '../../stores/unexpected_errors';
import {loadLeftBehind} from '../../stores/use_cases/device_work';
import {ask, confirm} from '../sheets/prompts';
import {confirmErase} from './confirm_erase';

// More would push the choices out of sight.
const SHORT_LIST = {length: 200, omission: '…'};

async function describeUpload(isAnothers) {
  const {fileNames, hasDeleted} = await loadLeftBehind();
  const count = fileNames.length;
  const list = truncate(
    fileNames.map(name => `“${name}”`).join(', '),
    SHORT_LIST,
  );
  const paragraphs = [
    [
      t(isAnothers ? 'owner.anothers' : 'owner.nobodys'),
      t(Premium.is_unlocked ? 'owner.sendsNow' : 'owner.sendsLater'),
      hasDeleted && t('owner.dropsDeleted'),
    ],
    [
      count > 0 && t('owner.cannotCarry', {count, list}),
      count > 0 && isAnothers && t('owner.openFirst', {count}),
    ],
  ];
  return paragraphs
    .map(sentences => sentences.filter(Boolean).join(' '))
    .join('\n\n')
    .trim();
}

async function chooseUploadOrErase(userId) {
  const isAnothers = Account.faces_anothers_data;
  const answer = await ask({
    title: t('owner.title'),
    message: await describeUpload(isAnothers),
    choices: [
      {id: 'upload', title: t('owner.upload')},
      {id: 'erase', title: t('owner.erase'), kind: 'dangerLink'},
    ],
    closeTitle: t(isAnothers ? 'owner.cancelSignIn' : 'owner.notNow'),
  });
  if (answer === 'upload') {
    await AccountData.handOver(userId);
  } else if (answer === 'erase') {
    await ((await confirmErase())
      ? AccountData.erase(userId)
      : chooseUploadOrErase(userId));
  }
}

// For data that the signed-in user does not own. With no choice made, work that
// is in no account waits, and another account's cancels the sign-in.
export const askAboutData = () =>
  chooseUploadOrErase(Account.user.id).finally(Account.cancelIfUndecided);

export async function askToErase() {
  if (await confirmErase()) {
    await Account.signOut();
    await AccountData.erase(null);
    showToast(t('erase.done'));
  }
}

export async function askToSignOut() {
  // A last sync sends what it can, and learns of a restore or of premium's end.
  Sync.syncNow().catch(reportUnexpected);
  const answer = await ask({
    title: t('signOut.title'),
    message: t('signOut.message'),
    choices: [
      {id: 'keep', title: t('signOut.keep')},
      {id: 'erase', title: t('signOut.erase'), kind: 'dangerLink'},
    ],
  });
  if (answer === 'keep') {
    await Account.signOut();
    Preferences.hideSyncOff(true);
  } else if (answer === 'erase') {
    await askToErase();
  }
}

export async function askToDeleteAccount() {
  const isSure = await confirm({
    title: t('deleteAccount.title'),
    message: t('deleteAccount.message'),
    action: t('deleteAccount.action'),
  });
  if (isSure) {
    await Account.deleteAccount();
    showToast(t('deleteAccount.done'));
  }
}
