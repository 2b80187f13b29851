import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {TYPE} from '../../theme/metrics';

const WIDEST_SIDE = 100;

// Sets the screen's title, and puts its children on the header's right.
export default function HeaderOptions({title, children}) {
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => rightSide(children),
      // A phone's header fits its title by itself, and ignores `maxWidth`.
      headerTitleStyle: {
        ...TYPE.title,
        fontFamily: 'System',
        maxWidth: children ? width - 2 * WIDEST_SIDE : '100%',
      },
    });
  }, [navigation, title, children, width]);
  return null;
}

const rightSide = children =>
  children && <View style={styles.buttons}>{children}</View>;

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
});
