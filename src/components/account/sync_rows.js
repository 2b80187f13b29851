import {observer} from 'mobx-react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import Sync from '../../stores/Sync';
import {useSyncStatus} from '../../stores/SyncStatus';
import {formatMoment} from '../../utils/dates';
import GroupHeading from '../cells/group_heading';
import LinkRow from '../cells/link_row';
import Row from '../cells/row';
import {askAboutData} from './questions';
import {describeProblem, showProblem} from './request_problem';

function describeState() {
  if (Sync.is_running) {
    return t('sync.running');
  }
  if (!Sync.is_online) {
    return t('sync.waiting');
  }
  return Sync.error_code
    ? `${describeProblem(Sync.error_code)} ${t('sync.willRetry')}`
    : null;
}

const failureRow = ({key, table, name, code}) => (
  <Row
    key={key}
    icon="alert"
    tone="danger"
    title={[t(`sync.table.${table}`), name].filter(Boolean).join(': ')}
    detail={t([`sync.refused.${code}`, 'sync.refused.other'])}
  />
);

const Status = observer(function () {
  const status = useSyncStatus();
  return (
    status && (
      <>
        <Row
          title={t('sync.last')}
          value={
            status.syncedAt ? formatMoment(status.syncedAt) : t('sync.never')
          }
        />
        <Row
          title={t('sync.pending')}
          value={t('sync.count', {count: status.pending})}
        />
        {status.failures.map(failureRow)}
        <Row
          icon="sync"
          tone="accentText"
          title={t('sync.now')}
          detail={describeState()}
          onPress={() => Sync.syncNow().catch(showProblem)}
        />
      </>
    )
  );
});

export default observer(function SyncRows() {
  const reason = Sync.off_reason;
  const detail = reason && t(`sync.offBecause.${reason}`);
  return (
    <View>
      <GroupHeading title={t('sync.title')} />
      {reason === 'undecided' ? (
        <LinkRow
          icon="offline"
          title={t('owner.choose')}
          detail={detail}
          onPress={() => askAboutData().catch(showProblem)}
        />
      ) : (
        reason && <Row icon="offline" title={t('sync.off')} detail={detail} />
      )}
      {!reason && <Status />}
    </View>
  );
});
