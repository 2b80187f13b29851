import {createContext, use, useLayoutEffect} from 'react';

export const SetHeaderContext = createContext(null);

// Puts its children on the header's right, and a `title` in place of the
// screen's own name.
export default function HeaderOptions({title, children}) {
  const setHeader = use(SetHeaderContext);
  useLayoutEffect(() => {
    setHeader({title, buttons: children});
  }, [setHeader, title, children]);
  return null;
}
