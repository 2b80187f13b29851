import {AppRegistry} from 'react-native';
import app from '../app.json';
import '../src';

AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
});

// Safari's keyboard covers the page, where other browsers shrink it.
const view = window.visualViewport;
view.onresize = view.onscroll = () => {
  const {style} = document.documentElement;
  const isZoomed = view.scale > 1;
  style.setProperty('--view-top', isZoomed ? '' : `${view.offsetTop}px`);
  style.setProperty('--view-height', isZoomed ? '' : `${view.height}px`);
};

// Where this fails, the app only needs its server in order to open.
navigator.serviceWorker?.register('/sw.js').catch(() => {});
