import { PDF_CONTENT_TYPE } from '@oftentold/contracts';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { CoreServices } from '../core-services';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** iOS's web view draws a PDF with paging and zoom. Android's cannot. */
export function IosPdfView({ uri }: { uri: string }): ReactElement {
  return (
    <WebView
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
    />
  );
}

export async function openPdf({ fileStore, sharing }: CoreServices, path: string): Promise<void> {
  if (Platform.OS !== 'android') return sharing.shareFile(path, PDF_CONTENT_TYPE);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(await fileStore.getUri(path)).contentUri,
      type: PDF_CONTENT_TYPE,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No PDF viewer is installed. The share sheet can still save or send the file.
    await sharing.shareFile(path, PDF_CONTENT_TYPE);
  }
}
