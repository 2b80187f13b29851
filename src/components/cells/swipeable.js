export {default} from 'react-native-gesture-handler/ReanimatedSwipeable';
