import {AppRegistry} from 'react-native';
import app from '../app.json';
import '../src';

AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
});
