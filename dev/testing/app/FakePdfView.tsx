import { View } from 'react-native';

import type { PdfViewProps } from '@lanyard/app/src/services/pdfView/PdfViewProps';

export function FakePdfView({ accessibilityLabel }: PdfViewProps) {
  return <View accessible accessibilityLabel={accessibilityLabel} />;
}
