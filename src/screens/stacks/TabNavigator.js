import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

export default createBottomTabNavigator();
