import {t} from '../../locales/i18n';
import Account from '../../stores/Account';
import AccountData from '../../stores/AccountData';
import Premium from '../../stores/Premium';
import {backUp} from '../../stores/use_cases/backup';
import {loadErasingRisks} from '../../stores/use_cases/device_work';
import {formatMoment} from '../../utils/dates';
import {ask} from '../sheets/prompts';

// A server can lose what it was sent, so nothing here says that it has a copy.
async function describeRisks() {
  const {unsent, isUnconfirmed, syncedAt, hasDeleted} =
    await loadErasingRisks();
  const list = Object.entries(unsent)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`count.${kind}`, {count}))
    .join(', ');
  const hasEnded = Account.owns_data && Premium.has_ended;
  return [
    list && t(isUnconfirmed ? 'erase.unconfirmed' : 'erase.neverSent', {list}),
    !AccountData.owner_id && t('erase.noAccount'),
    syncedAt && t('erase.lastSynced', {when: formatMoment(syncedAt)}),
    (syncedAt || isUnconfirmed) &&
      t(hasEnded ? 'erase.premiumEnded' : 'erase.needsPremium'),
    hasDeleted && t('erase.deleted'),
  ];
}

// Asks again after a backup, which a browser may still be downloading.
export async function confirmErase(isBackedUp = false) {
  const answer = await ask({
    title: t('erase.title'),
    message: [
      ...(await describeRisks()),
      t(isBackedUp ? 'erase.backedUp' : 'erase.backUpFirst'),
    ]
      .filter(Boolean)
      .join('\n\n'),
    choices: [
      {
        id: 'backUp',
        title: t('backup.make.action'),
        kind: isBackedUp ? 'secondary' : 'primary',
      },
      {id: 'erase', title: t('erase.action'), kind: 'dangerLink'},
    ],
  });
  return answer === 'backUp'
    ? confirmErase((await backUp()) !== null || isBackedUp)
    : answer === 'erase';
}
