import {useEffect, useEffectEvent, useLayoutEffect} from 'react';

const LONG_PASTE = 5000;

// A browser's own insertion takes seconds for many lines, and minutes for piled
// accents, before the app can refuse them. So a long paste bypasses the field.
export function useLongPaste(input, onChangeText) {
  const take = useEffectEvent(event => {
    const {data, target} = event;
    if (data?.length > LONG_PASTE && event.cancelable) {
      event.preventDefault();
      const {value, selectionStart, selectionEnd} = target;
      const pasted = data.replace(
        /\r\n?|\n/g,
        target.type === 'textarea' ? '\n' : ' ',
      );
      onChangeText(
        value.slice(0, selectionStart ?? value.length) +
          pasted +
          value.slice(selectionEnd ?? value.length),
      );
    }
  });
  useEffect(() => {
    const field = input.current;
    field.addEventListener('beforeinput', take);
    return () => field.removeEventListener('beforeinput', take);
  }, [input]);
}

// Safari has `field-sizing` only from 26.2.
const GROWS_BY_ITSELF = CSS.supports('field-sizing', 'content');

export function useGrowth(input, value) {
  useLayoutEffect(() => {
    const field = input.current;
    if (!GROWS_BY_ITSELF && field.type === 'textarea') {
      field.style.height = 0;
      const borders = field.offsetHeight - field.clientHeight;
      field.style.height = `${field.scrollHeight + borders}px`;
    }
  }, [input, value]);
}
