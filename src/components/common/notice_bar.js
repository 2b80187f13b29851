import {observer} from 'mobx-react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from './app_text';
import IconButton from './icon_button';
import Touchable from './touchable';

function Bar({message, isFailure, undo, onDismiss}) {
  const styles = useStyles();
  const tone = isFailure ? 'onDanger' : 'onChip';
  return (
    <View style={isFailure ? styles.failure : styles.news}>
      <View style={styles.row}>
        <AppText
          role={isFailure ? 'alert' : 'status'}
          tone={tone}
          style={styles.message}>
          {message}
        </AppText>
        {undo && (
          <Touchable label={t('action.undo')} onPress={undo}>
            <AppText type="strong" tone={tone} style={styles.link}>
              {t('action.undo')}
            </AppText>
          </Touchable>
        )}
        {onDismiss && (
          <IconButton
            icon="close"
            size={18}
            tone={tone}
            label={t('action.dismiss')}
            onPress={onDismiss}
          />
        )}
      </View>
    </View>
  );
}

export default observer(function NoticeBar({failuresOnly}) {
  const {failure, progress, shown_offer: offer} = Notices;
  if (progress !== null) {
    return <Bar message={t(progress.label, {percent: progress.percent})} />;
  }
  return (
    <>
      {failure && (
        <Bar isFailure message={failure} onDismiss={Notices.clearFailure} />
      )}
      {offer && !failuresOnly && (
        <Bar
          message={offer.message}
          undo={offer.undo}
          onDismiss={Notices.withdrawUndo}
        />
      )}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  news: {backgroundColor: colors.chip},
  failure: {backgroundColor: colors.danger},
  row: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: GUTTER,
  },
  message: {flex: 1, paddingVertical: 10},
  link: {paddingHorizontal: 6, textDecorationLine: 'underline'},
}));
