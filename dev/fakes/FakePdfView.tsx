export function FakePdfView() {
  return null;
}
