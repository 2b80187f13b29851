export default function FileDetail() {
  return null;
}
