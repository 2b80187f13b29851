import {keepPreviousData, useQuery} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import {createContext, useContext, useRef} from 'react';
import {readOnce} from './changes';
import {queryClient} from './query_client';

// Holds false inside a screen or tab that another one covers. It is a ref, so
// that covering a screen does not draw it again.
export const VisibleContext = createContext({current: true});

// A function's name does not survive minifying.
const keyOf = memoize(() => uniqueId());

// The result of `read(tx, args)`, kept current as rows change; undefined until
// it first arrives. After that, a covered screen reads nothing until it shows.
export function useRead(read, args = {}, {enabled = true, ...options} = {}) {
  const isVisible = useContext(VisibleContext);
  const hasArrived = useRef(false);
  const {data} = useQuery({
    queryKey: ['db', keyOf(read), args],
    queryFn: () => readOnce(read, args),
    enabled: () => enabled && (isVisible.current || !hasArrived.current),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 1000,
    throwOnError: true,
    ...options,
  });
  hasArrived.current ||= data !== undefined;
  return data;
}

// Runs the reads that a screen put off while it was covered.
export const catchUpReads = () =>
  queryClient.refetchQueries(
    {
      type: 'active',
      predicate: query => query.isStaleByTime(query.options.staleTime),
    },
    {cancelRefetch: false},
  );

// Runs one such read early, so that its screen is current when it is uncovered.
export const readAhead = read =>
  Promise.allSettled(
    queryClient
      .getQueryCache()
      .findAll({queryKey: ['db', keyOf(read)]})
      .filter(query => query.getObserversCount() > 0)
      .map(query => query.fetch()),
  );
