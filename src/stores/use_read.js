import {useNavigation} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import {useEffect} from 'react';
import {traceRead} from '../db/core/tracing';
import {readOnce} from './changes';
import {queryClient} from './query_client';

// A function's name does not survive minifying.
const keyOf = memoize(() => uniqueId());

let batch = null;

// The reads of one render or one change arrive together, and so are drawn once.
export async function readWithOthers(read, args) {
  batch ??= {
    jobs: [],
    outcomes: Promise.resolve().then(() => {
      const {jobs} = batch;
      batch = null;
      return readOnce(tx => Promise.allSettled(jobs.map(job => job(tx))));
    }),
  };
  const place =
    batch.jobs.push(tx => traceRead(tx, own => read(own, args))) - 1;
  const {status, value, reason} = (await batch.outcomes)[place];
  if (status === 'rejected') {
    throw reason;
  }
  return value;
}

const refreshShown = () =>
  queryClient.refetchQueries(
    {
      type: 'active',
      predicate: query => query.isStaleByTime(query.options.staleTime),
    },
    {cancelRefetch: false},
  );

// The result of `read(tx, args)`, kept current as rows change; undefined until
// it first arrives. Only a change to the tables that it read outdates it. A
// covered screen neither reads nor draws until it shows again.
export function useRead(read, args = {}, {enabled = true, ...options} = {}) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', refreshShown), [navigation]);
  return useQuery({
    queryKey: ['db', keyOf(read), args],
    queryFn: () => readWithOthers(read, args),
    enabled: () => enabled && navigation.isFocused(),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 1000,
    throwOnError: true,
    ...options,
  }).data?.value;
}
