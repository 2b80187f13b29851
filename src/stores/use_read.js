import {keepPreviousData, useQuery} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import {createContext, useContext} from 'react';
import {readOnce} from './changes';

// False inside a screen or tab that another one covers.
export const VisibleContext = createContext(true);

// A function's name does not survive minifying.
const keyOf = memoize(() => uniqueId());

// The result of `read(tx, args)`, kept current as rows change; undefined until
// it first arrives. A covered screen reads nothing until it shows again.
export function useRead(read, args = {}, options = {}) {
  return useQuery({
    queryKey: ['db', keyOf(read), args],
    queryFn: () => readOnce(read, args),
    subscribed: useContext(VisibleContext),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 1000,
    throwOnError: true,
    ...options,
  }).data;
}
