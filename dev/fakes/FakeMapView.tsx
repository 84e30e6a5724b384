export function FakeMapView() {
  return null;
}
