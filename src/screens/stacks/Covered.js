import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useRef} from 'react';
import Inert from '../../components/common/inert';
import {catchUpReads, VisibleContext} from '../../stores/use_read';

// While a screen or tab is covered, it takes no keys and makes only its first
// reads.
export default function Covered({children}) {
  const isFocused = useIsFocused();
  const isVisible = useRef(isFocused);

  useLayoutEffect(() => {
    isVisible.current = isFocused;
    if (isFocused) {
      catchUpReads();
    }
  }, [isFocused]);

  return (
    <VisibleContext value={isVisible}>
      <Inert isInert={!isFocused}>{children}</Inert>
    </VisibleContext>
  );
}
