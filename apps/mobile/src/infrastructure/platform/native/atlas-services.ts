import type { AtlasServices } from '../atlas-services';
import { NativeMapView } from './map-view';

export function createNativeAtlasServices(): AtlasServices {
  return { MapView: NativeMapView };
}
