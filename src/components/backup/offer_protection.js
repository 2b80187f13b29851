import {t} from '../../locales/i18n';
import Eviction from '../../stores/Eviction';
import {backUp} from '../../stores/use_cases/backup';
import {ask} from '../sheets/prompts';

// Says why a browser may erase the app's storage, and what to do about that.
export async function offerProtection({canHide = false} = {}) {
  const choices = [
    {id: 'backUp', title: t('backup.make.action')},
    Eviction.install && {
      id: 'install',
      title: t('eviction.install'),
      kind: 'secondary',
    },
    canHide && {id: 'hide', title: t('eviction.hide'), kind: 'link'},
  ];
  const answer = await ask({
    title: t('eviction.title'),
    message: t('eviction.message'),
    choices: choices.filter(Boolean),
    closeTitle: t('action.close'),
  });
  const actions = {
    backUp,
    install: Eviction.install,
    hide: Eviction.hideWarning,
  };
  await actions[answer]?.();
}
