import {useCallback, useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import {t} from '../../locales/i18n';
import Database from '../../stores/Database';
import {loadProjectViews} from '../../stores/ProjectViews';
import {reportFailedStart, startServices} from '../../stores/services';
import {useColors} from '../../theme/theme';

const EXPLAINED = ['insecure_context', 'newer_database', 'storage_full'];

// Shows its children once the database is open, and otherwise says why it is not.
export default function Startup({children}) {
  const colors = useColors();
  const [state, setState] = useState('opening');

  const start = useCallback(async () => {
    setState('opening');
    try {
      await Database.open(() => setState('waiting'));
      await loadProjectViews();
      await startServices(Database.db);
      setState('open');
    } catch (error) {
      await reportFailedStart(error);
      setState(EXPLAINED.includes(error.code) ? error.code : 'unknown');
    }
  }, []);

  useEffect(() => {
    start();
  }, [start]);

  if (state === 'open') {
    return children;
  }
  if (state === 'opening') {
    return (
      <ActivityIndicator
        accessibilityLabel={t('startup.opening')}
        color={colors.accent}
        style={styles.fill}
      />
    );
  }
  return (
    <EmptyState
      icon="alert"
      title={t(`startup.${state}.title`)}
      message={t(`startup.${state}.message`)}>
      {state !== 'waiting' && (
        <Button title={t('action.retry')} onPress={start} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
