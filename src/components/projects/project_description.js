import {useState} from 'react';
import {View} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';

// Two lines under the title, and all of it after a tap.
export default function ProjectDescription({text}) {
  const styles = useStyles();
  const [isWhole, setIsWhole] = useState(false);
  return (
    text !== '' && (
      <View style={styles.band}>
        <Touchable
          label={text}
          aria-expanded={isWhole}
          style={styles.target}
          onPress={() => setIsWhole(!isWhole)}>
          <AppText
            type="detail"
            tone="muted"
            numberOfLines={isWhole ? undefined : 2}>
            {text}
          </AppText>
        </Touchable>
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  band: {backgroundColor: colors.bar},
  target: {...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 4},
}));
