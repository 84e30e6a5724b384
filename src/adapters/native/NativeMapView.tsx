export function NativeMapView() {
  return null;
}
