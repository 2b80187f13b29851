import {phone} from './phone';

export default {
  configure(options) {
    phone.netInfoOptions = options;
  },
  addEventListener(listener) {
    if (phone.netInfoOptions.reachabilityShouldRun?.() !== false) {
      throw new Error('NetInfo would now poll an outside address');
    }
    phone.connectionListeners.add(listener);
    // The first state has to be fetched, so it is never there at once.
    Promise.resolve().then(() => listener({isConnected: phone.isConnected}));
    return () => phone.connectionListeners.delete(listener);
  },
};
