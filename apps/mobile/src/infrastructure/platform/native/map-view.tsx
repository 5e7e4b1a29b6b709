import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { MapViewProps } from '../atlas-services';
import { getMapAsset } from '../map-asset';

export function NativeMapView({
  ref,
  label,
  onMessage,
  onError,
}: MapViewProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [fileUri, setFileUri] = useState<string | null>(null);
  // Android cannot reuse a web view whose render process has ended, so a new key replaces it.
  const [restartCount, setRestartCount] = useState(0);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => webViewRef.current?.postMessage(data) }),
    [],
  );

  useEffect(() => {
    // In a release build this resolves to a file of the app itself and makes no request.
    getMapAsset()
      .downloadAsync()
      .then(
        ({ localUri }) => setFileUri(localUri),
        () => reportError(),
      );
  }, []);

  const restartWebView = (): void => setRestartCount((count) => count + 1);

  if (fileUri === null) return null;
  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      accessibilityLabel={label}
      source={{ uri: fileUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={fileUri}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      bounces={false}
      overScrollMode="never"
      nestedScrollEnabled
      contentInsetAdjustmentBehavior="never"
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: {
    backgroundColor: 'transparent',
  },
});
