export default function OpenFileButton() {
  return null;
}
