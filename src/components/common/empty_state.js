import {ScrollView, View} from 'react-native';
import {t} from '../../locales/i18n';
import {themedStyles} from '../../theme/theme';
import AppText from './app_text';
import Icon from './icon';

// Says why there is nothing here. Its children are the buttons for what to do next.
export default function EmptyState({
  icon,
  textKey,
  title = t(`${textKey}Title`),
  message = t(`${textKey}Message`),
  children,
}) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.badge}>
        <Icon name={icon} tone="accentText" size={30} />
      </View>
      <AppText role="heading" type="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="muted" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 28,
    paddingBottom: 80,
  },
  badge: {
    padding: 17,
    marginBottom: 6,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  text: {textAlign: 'center', maxWidth: 340},
  message: {marginBottom: 10},
}));
