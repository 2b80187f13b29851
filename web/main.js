import {AppRegistry} from 'react-native';
import app from '../app.json';
import '../src';

AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
});

// Where this fails, the app only needs its server in order to open.
navigator.serviceWorker?.register('/sw.js').catch(() => {});
