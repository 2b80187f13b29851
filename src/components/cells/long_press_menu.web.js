import {LongPressContext} from '../common/touchable';
import {showActions} from '../sheets/prompts';

// Lifting the finger would click whatever the sheet has put under it.
function ignoreRelease() {
  const nextPress = new AbortController();
  const options = {capture: true, signal: nextPress.signal};
  window.addEventListener('click', event => event.stopPropagation(), {
    ...options,
    once: true,
  });
  for (const type of ['pointerdown', 'keydown']) {
    window.addEventListener(type, () => nextPress.abort(), options);
  }
}

export default function LongPressMenu({name, actions, children}) {
  function open() {
    ignoreRelease();
    showActions(name, actions);
  }
  return <LongPressContext value={open}>{children}</LongPressContext>;
}
