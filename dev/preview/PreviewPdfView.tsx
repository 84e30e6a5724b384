import type { PdfViewProps } from '../../src/adapters/pdfView';

export function PreviewPdfView({ uri }: PdfViewProps) {
  return (
    <object
      aria-label="PDF preview"
      type="application/pdf"
      data={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, width: '100%' }}
    >
      This browser has no PDF viewer. Share downloads the file.
    </object>
  );
}
