export function PreviewPdfView() {
  return null;
}
