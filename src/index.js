// Before anything that makes an id.
import './device/random';
import {AppRegistry} from 'react-native';
import app from '../app.json';
import App from './screens/App';

AppRegistry.registerComponent(app.name, () => App);
