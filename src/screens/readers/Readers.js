export default function Readers() {
  return null;
}
