import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

function subscribe(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export const useKeyboardShown = () =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
