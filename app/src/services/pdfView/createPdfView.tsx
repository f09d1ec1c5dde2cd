import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { Files } from '../files/Files';
import type { PdfViewProps } from './PdfViewProps';

/** Android's WebView cannot show a PDF. `plugins/withPdfViewer.js` packages this page. */
const ANDROID_VIEWER_URI = 'file:///android_asset/pdfViewer/index.html';

export function createPdfView(files: Files) {
  return function PdfView({ path, accessibilityLabel, onError, style }: PdfViewProps) {
    const [fileUri, setFileUri] = useState<string>();
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
      files.getUri(path).then(setFileUri, () => reportError());
    }, [path]);

    return (
      <View style={[styles.container, style]}>
        {fileUri && (
          <WebView
            accessibilityLabel={accessibilityLabel}
            source={{ uri: getSourceUri(fileUri) }}
            originWhitelist={['file://*']}
            allowingReadAccessToURL={fileUri}
            allowFileAccess
            allowFileAccessFromFileURLs
            // The viewer posts a message only when it fails.
            onMessage={() => onError?.()}
            onError={() => onError?.()}
            onRenderProcessGone={() => onError?.()}
            onContentProcessDidTerminate={() => onError?.()}
          />
        )}
      </View>
    );
  };
}

function getSourceUri(fileUri: string): string {
  return Platform.OS === 'android' ? `${ANDROID_VIEWER_URI}#${encodeURIComponent(fileUri)}` : fileUri;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
