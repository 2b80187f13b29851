import {useFlashListContext} from '@shopify/flash-list';
import {createContext, useContext, useEffect} from 'react';

// Leaves room for the field's label.
const MARGIN = 60;

// A function that gives the scroll view around a form's fields.
export const ScrollerContext = createContext(null);

// While `onRevealed` is set, focuses the field, scrolls to it and calls that.
// Focus alone scrolls nothing on a phone if the field already has it.
export function useReveal(input, onRevealed) {
  const list = useFlashListContext();
  const getScroller = useContext(ScrollerContext) ?? list?.getScrollViewRef;
  useEffect(() => {
    if (onRevealed) {
      const scroller = getScroller?.();
      input.current.focus();
      if (scroller) {
        input.current.measureLayout(scroller.getInnerViewRef(), (_x, y) =>
          scroller.scrollTo({y: Math.max(0, y - MARGIN), animated: false}),
        );
      }
      onRevealed();
    }
  }, [input, getScroller, onRevealed]);
}
