import {StyleSheet} from 'react-native';
import AppText from '../common/app_text';

export default function GroupHeading({title}) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      type="label"
      tone="muted"
      style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({heading: {paddingTop: 18, paddingBottom: 4}});
