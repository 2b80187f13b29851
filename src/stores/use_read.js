import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import {readOnce} from './changes';

// A function's name does not survive minifying.
const keyOf = memoize(() => uniqueId());

// The result of `read(tx, args)`, kept current as rows change; undefined until
// it first arrives. A covered screen reads nothing until it shows.
export function useRead(read, args = {}, options = {}) {
  return useQuery({
    queryKey: ['db', keyOf(read), args],
    queryFn: () => readOnce(read, args),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 1000,
    throwOnError: true,
    ...options,
  }).data;
}
