import {observer} from 'mobx-react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import FileImports from '../../stores/FileImports';
import {useColors} from '../../theme/theme';
import AppText from '../common/app_text';
import Meter from '../common/meter';

// A phone's copy reports nothing until it ends, so there is a spinner too.
export function ProgressRow({title, percent, style}) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuenow={percent}
      style={[styles.row, style]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View style={styles.texts}>
        <AppText type="detail" numberOfLines={1}>
          {title}
        </AppText>
        <Meter percent={percent} />
      </View>
    </View>
  );
}

export default observer(function ImportProgress({projectId, style}) {
  return FileImports.runningIn(projectId).map(([id, {name, percent}]) => (
    <ProgressRow
      key={id}
      title={t('files.importing', {name})}
      percent={percent}
      style={style}
    />
  ));
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  texts: {flex: 1, gap: 4},
});
