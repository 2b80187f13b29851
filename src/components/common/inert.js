// A phone already keeps a covered screen out of reach.
export default function Inert({children}) {
  return children;
}
