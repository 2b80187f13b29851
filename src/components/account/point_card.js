import {View} from 'react-native';
import {cardStyle} from '../../theme/card';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Icon from '../common/icon';

// One point of an explanation, on a note's card.
export default function PointCard({icon, title, message}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Icon name={icon} tone="accentText" />
      <View style={styles.texts}>
        <AppText type="strong">{title}</AppText>
        <AppText type="detail" tone="muted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {...cardStyle(colors), flexDirection: 'row', gap: 12, padding: 12},
  texts: {flex: 1, gap: 2},
}));
