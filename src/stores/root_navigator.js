import {createNavigationContainerRef} from '@react-navigation/native';

export const rootNavigator = createNavigationContainerRef();
