import {countUnsent} from '../../db/sync/ownership';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import Account from '../../stores/Account';
import AccountData from '../../stores/AccountData';
import {readOnce} from '../../stores/changes';
import Premium from '../../stores/Premium';
import {ask, confirm} from '../sheets/prompts';

async function confirmErase() {
  const unsent = Object.entries(await readOnce(countUnsent))
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`erase.kind.${kind}`, {count}))
    .join(', ');
  return confirm({
    title: t('erase.title'),
    message: t(unsent ? 'erase.onlyCopy' : 'erase.allSent', {unsent}),
    action: t('erase.action'),
  });
}

// For data that the signed-in user does not own. Closing it is "Not now".
export async function askAboutData() {
  const {id} = Account.user;
  const answer = await ask({
    title: t('owner.title'),
    message: [
      t(AccountData.owner_id ? 'owner.anothers' : 'owner.nobodys'),
      t(Premium.is_unlocked ? 'owner.sendsNow' : 'owner.sendsLater'),
    ].join(' '),
    choices: [
      {id: 'upload', title: t('owner.upload')},
      {id: 'erase', title: t('owner.erase'), kind: 'dangerLink'},
    ],
    closeTitle: t('owner.notNow'),
  });
  if (answer === 'upload') {
    await AccountData.handOver(id);
  } else if (answer === 'erase' && (await confirmErase())) {
    await AccountData.erase(id);
  }
}

export async function askToSignOut() {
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
  } else if (answer === 'erase' && (await confirmErase())) {
    await Account.signOut();
    await AccountData.erase(null);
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
