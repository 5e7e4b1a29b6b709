import type { AtlasServices } from '@oftentold/mobile/src/infrastructure/platform/atlas-services';
import { BrowserMapView } from './map-view';

export function createBrowserAtlasServices(): AtlasServices {
  return { MapView: BrowserMapView };
}
