import {StyleSheet, View} from 'react-native';

export default function ColorDot({color, size = 12}) {
  return (
    <View
      style={[styles.dot, {backgroundColor: color, width: size, height: size}]}
    />
  );
}

const styles = StyleSheet.create({dot: {borderRadius: 99}});
