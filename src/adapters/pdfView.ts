export type PdfViewProps = object;
