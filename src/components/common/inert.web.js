const NO_BOX = {display: 'contents'};

// Keeps the keyboard out of a tab or screen that another one covers.
export default function Inert({isInert, children}) {
  return (
    <div inert={isInert} style={NO_BOX}>
      {children}
    </div>
  );
}
