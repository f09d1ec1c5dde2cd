import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** A `Files` path. */
  path: string;
  accessibilityLabel: string;
  /** Called when the document cannot be shown. */
  onError?: () => void;
  /** The view fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}
