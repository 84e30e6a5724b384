export function NativePdfView() {
  return null;
}
