import type { MapViewProps } from '@oftentold/mobile/src/infrastructure/platform/atlas-services';
import { getMapAsset } from '@oftentold/mobile/src/infrastructure/platform/map-asset';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

// An iframe whose color scheme differs from its page's gets an opaque background.
const FRAME_STYLE = { width: '100%', height: '100%', border: 0, colorScheme: 'light' };

export function BrowserMapView({ ref, label, onMessage }: MapViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*') }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} title={label} src={getMapAsset().uri} style={FRAME_STYLE} />;
}
