const SHOWN = {flex: 1, minHeight: 0, display: 'flex', flexDirection: 'column'};
const HIDDEN = {...SHOWN, contentVisibility: 'hidden'};

// Keeps the keyboard out of a tab or screen that another one covers, and spares
// the browser its style, layout and paint. Its rows keep their sizes.
export default function Inert({isInert, children}) {
  return <div style={isInert ? HIDDEN : SHOWN}>{children}</div>;
}
