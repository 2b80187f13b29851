import {notifyManager, QueryClient} from '@tanstack/react-query';

// A timer would hold each result back for up to a frame.
notifyManager.setScheduler(queueMicrotask);

// By default React Query pauses while offline, which would stop local reads too.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
});
