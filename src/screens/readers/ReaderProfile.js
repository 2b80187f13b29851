export default function ReaderProfile() {
  return null;
}
