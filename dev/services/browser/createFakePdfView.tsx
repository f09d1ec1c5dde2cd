import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Files } from '@lanyard/app/src/services/files/Files';
import type { PdfViewProps } from '@lanyard/app/src/services/pdfView/PdfViewProps';

import { PDF_VIEWER_DIRECTORY_PATH } from './browserAssetPaths';

/** Shows the Android viewer page in an iframe, since react-native-webview has no browser build. */
export function createFakePdfView(files: Files) {
  return function FakePdfView({ path, accessibilityLabel, onError, style }: PdfViewProps) {
    const [fileUri, setFileUri] = useState<string>();

    useEffect(() => {
      void files.getUri(path).then(setFileUri);
    }, [path]);

    return (
      <View style={[{ flex: 1 }, style]}>
        {fileUri && (
          <iframe
            key={fileUri}
            title={accessibilityLabel}
            src={`${PDF_VIEWER_DIRECTORY_PATH}/index.html#${encodeURIComponent(fileUri)}`}
            style={{ flex: 1, border: 0 }}
            onLoad={({ currentTarget }) =>
              Object.assign(currentTarget.contentWindow ?? {}, {
                ReactNativeWebView: { postMessage: () => onError?.() },
              })
            }
          />
        )}
      </View>
    );
  };
}
