import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useRef} from 'react';

const SHOWN = {
  flex: 1,
  minHeight: 0,
  minWidth: 0,
  display: 'flex',
  flexDirection: 'column',
  // Inherited from the navigator, each change of it would restyle every row.
  pointerEvents: 'auto',
};
const HIDDEN = {...SHOWN, contentVisibility: 'hidden'};

// Not a field: focusing one would raise a phone's keyboard.
const REACHED_BY_KEYS = ':focus-visible:not(input, textarea)';

// Keeps the keyboard out of a tab or screen that another one covers, and spares
// the browser its style, layout and paint. Its rows keep their sizes.
export default function InertWhileCovered({children}) {
  const isInert = !useIsFocused();
  const box = useRef();
  const left = useRef(null);

  // Coming back, the keyboard is where it was.
  useLayoutEffect(() => {
    if (isInert) {
      left.current = box.current.querySelector(REACHED_BY_KEYS);
    } else {
      left.current?.focus({preventScroll: true});
    }
  }, [isInert]);

  return (
    <div ref={box} style={isInert ? HIDDEN : SHOWN}>
      {children}
    </div>
  );
}
