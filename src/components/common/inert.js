// A phone already keeps a covered screen out of reach.
export default function InertWhileCovered({children}) {
  return children;
}
