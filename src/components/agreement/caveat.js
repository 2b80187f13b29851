import {StyleSheet, View} from 'react-native';
import {TYPE} from '../../theme/metrics';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';

export const CAVEAT_LINE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
  columnGap: 12,
};

// A fact that qualifies the figures, over the action that answers it. The
// action's target reaches up over the fact, so two share one short row.
export default function Caveat({text, action, onPress}) {
  return (
    <View style={styles.caveat}>
      <AppText type="small" tone="muted">
        {text}
      </AppText>
      <Touchable label={action} style={styles.action} onPress={onPress}>
        <AppText type="label" tone="accentText">
          {action}
        </AppText>
      </Touchable>
    </View>
  );
}

const REACH = TYPE.small.lineHeight + 4;

const styles = StyleSheet.create({
  caveat: {maxWidth: '100%', paddingTop: 4},
  action: {justifyContent: 'flex-start', marginTop: -REACH, paddingTop: REACH},
});
