export default function ExportRows() {
  return null;
}
