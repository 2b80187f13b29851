import {useImperativeHandle, useRef, useState} from 'react';

const DRAG_START = 10;
const FRAME = {
  position: 'relative',
  overflow: 'hidden',
  touchAction: 'pan-y',
  userSelect: 'none',
};
const BACK = {position: 'absolute', inset: '0 0 0 auto', display: 'flex'};

// The part of gesture-handler's Swipeable that rows use. In a browser that one
// takes longer to mount than the row inside it.
export default function Swipeable({
  ref,
  rightThreshold,
  renderRightActions,
  onSwipeableOpenStartDrag,
  onSwipeableClose,
  children,
}) {
  const width = 2 * rightThreshold;
  const [offset, setOffset] = useState(0);
  const drag = useRef(null);

  function close() {
    setOffset(0);
    // After the click that ends the gesture.
    setTimeout(onSwipeableClose);
  }
  useImperativeHandle(ref, () => ({close, reset: () => setOffset(0)}));

  function follow(event) {
    const start = drag.current;
    const moved = start && event.buttons ? start.x - event.clientX : 0;
    if (Math.abs(moved) > DRAG_START && !start.isActive) {
      start.isActive = true;
      event.currentTarget.setPointerCapture(event.pointerId);
      onSwipeableOpenStartDrag();
    }
    if (start?.isActive) {
      setOffset(Math.max(0, Math.min(width, start.offset + moved)));
    }
  }

  function release() {
    const isActive = drag.current?.isActive;
    drag.current = null;
    if (isActive && offset > rightThreshold) {
      setOffset(width);
    } else if (isActive || offset > 0) {
      close();
    }
  }

  return (
    <div style={FRAME}>
      {offset > 0 && (
        <div style={{...BACK, clipPath: `inset(0 0 0 ${width - offset}px)`}}>
          {renderRightActions()}
        </div>
      )}
      <div
        style={offset > 0 ? {transform: `translateX(${-offset}px)`} : undefined}
        onPointerDown={event => (drag.current = {x: event.clientX, offset})}
        onPointerMove={follow}
        onPointerUp={release}
        onPointerCancel={release}>
        {children}
      </div>
    </div>
  );
}
