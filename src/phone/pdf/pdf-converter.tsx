import type { DOMProps } from 'expo/dom';
import { File } from 'expo-file-system';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { files } from '../files';
import { PdfBridge } from './bridge';
import ConverterPage from './converter-page';

export const pdfConverter = new PdfBridge((path) => new File(files.getUri(path)).base64());

/** By default Expo reloads a page whose process has died, which would repeat the fatal request. */
const WEB_VIEW_PROPS: DOMProps = {
  onContentProcessDidTerminate: pdfConverter.terminate,
  onRenderProcessGone: pdfConverter.terminate,
};

/** Mount it once, beside the app. It holds an invisible WebView while PDFs are being converted. */
export function PdfConverterHost() {
  const request = useSyncExternalStore(pdfConverter.subscribe, pdfConverter.getRequest);
  if (!request) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <ConverterPage
        key={request.webViewId}
        request={request}
        readChunk={pdfConverter.readChunk}
        onResponse={pdfConverter.receiveResponse}
        dom={WEB_VIEW_PROPS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { height: 1, opacity: 0, pointerEvents: 'none', position: 'absolute', width: 1 },
});
