export default function FileLinkRow() {
  return null;
}
