// A phone's field takes a paste by itself.
export function useLongPaste() {}
