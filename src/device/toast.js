import Toast from 'react-native-simple-toast';

export const showToast = message => Toast.show(message, Toast.SHORT);
