import {QueryClient} from '@tanstack/react-query';

// By default React Query pauses while offline, which would stop local reads too.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
});
