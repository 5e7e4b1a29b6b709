import type { ComponentType, Ref } from 'react';

export interface MapViewHandle {
  /** Sends a JSON-encoded `MapCommand`. The page drops commands until it has sent `ready`. */
  postMessage(data: string): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  label: string;
  /** Receives a JSON-encoded `MapEvent`. */
  onMessage(data: string): void;
  onError(): void;
}

export interface AtlasServices {
  /** Shows the bundled map page and fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
