import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdfView';

const FIT_WIDTH_POLICY = 0;
/** Enlarges the 8 pt text of a landscape page to body size on a narrow phone. */
const MAX_SCALE = 6;

export function NativePdfView({ uri, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_SCALE}
      onError={onError}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
