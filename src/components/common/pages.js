import range from 'lodash/range';
import {ScrollView, StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {COLUMN, GUTTER} from '../../theme/metrics';
import Pill from './pill';

// "1–100", "101–200", … for a list too long to mount whole. `start` is an index.
export default function Pages({count, size, start, onChange}) {
  return (
    count > size && (
      <View style={COLUMN}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.pages}>
          {range(0, count, size).map(from => (
            <Pill
              key={from}
              text={t('count.range', {
                from: from + 1,
                to: Math.min(from + size, count),
              })}
              isActive={from === start}
              onPress={() => onChange(from)}
            />
          ))}
        </ScrollView>
      </View>
    )
  );
}

const styles = StyleSheet.create({pages: {gap: 6, paddingHorizontal: GUTTER}});
