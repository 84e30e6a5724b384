export interface PdfViewProps {
  /** A file on this phone. */
  uri: string;
  onError: (error: unknown) => void;
}
