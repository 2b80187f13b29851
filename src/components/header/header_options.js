import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';

// Sets the screen's title, and puts its children on the header's right.
export default function HeaderOptions({title, children}) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({title, headerRight: () => rightSide(children)});
  }, [navigation, title, children]);
  return null;
}

const rightSide = children =>
  children && <View style={styles.buttons}>{children}</View>;

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
});
