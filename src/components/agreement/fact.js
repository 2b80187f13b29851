import {StyleSheet, View} from 'react-native';
import AppText from '../common/app_text';
import Icon from '../common/icon';

// A short line of a card, led by an icon that says what kind of fact it is.
export default function Fact({icon, tone = 'muted', type = 'detail', ...text}) {
  return (
    <View style={styles.fact}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} size={14} isFilled={icon === 'praise'} />
      </View>
      <AppText type={type} tone={tone} style={styles.text} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: 5, maxWidth: '100%'},
  icon: {paddingTop: 2},
  text: {flexShrink: 1},
});
