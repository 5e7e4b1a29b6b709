import { TextScaleProvider } from '@oftentold/mobile/src/shared/theme';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

/**
 * Stands in for the phone's text size setting. Change it from the browser console with
 * `dispatchEvent(new CustomEvent('textscalechange', { detail: 2 }))`.
 */
export function TextScaleWrapper({ children }: PropsWithChildren): ReactElement {
  const [scale, setScale] = useState(1);

  useEffect(() => {
    const updateScale = (event: Event): void => setScale((event as CustomEvent<number>).detail);
    addEventListener('textscalechange', updateScale);
    return () => removeEventListener('textscalechange', updateScale);
  }, []);

  return <TextScaleProvider scale={scale}>{children}</TextScaleProvider>;
}
