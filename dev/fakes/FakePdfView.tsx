import { Button, Text, View } from 'react-native';

import type { PdfViewProps } from '../../src/adapters/pdfView';

export function FakePdfView({ uri, onError }: PdfViewProps) {
  return (
    <View>
      <Text>{uri}</Text>
      <Button
        title="Fail PDF rendering"
        onPress={() => onError(new Error(`cannot render ${uri}`))}
      />
    </View>
  );
}
