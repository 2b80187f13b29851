import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls an outside address to see whether it answers.
NetInfo.configure({reachabilityShouldRun: () => false});

// Calls `listener(isConnected)` once the present state is known, and on each
// change. Unknown counts as connected: a request will find out.
export function watchConnection(listener) {
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}
