// A phone's field takes a paste, and grows with its text, by itself.
export function useLongPaste() {}

export function useGrowth() {}
