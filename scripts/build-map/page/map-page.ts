import { latLngBounds, layerGroup, map as createMap } from 'leaflet';
import type {
  MapColors,
  MapCommand,
  MapEvent,
  MapPin,
  MapPosition,
} from '../../../apps/mobile/src/infrastructure/platform/map-messages';
import { type MapData, MAX_ZOOM } from '../map-data';
import { createLabelMarkers } from './label-markers';
import { getLongitudeRange } from './layout';
import { createPinMarkers } from './pin-markers';
import { VectorTileLayer } from './tile-layer';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

const WORLD_CENTER = { lat: 25, lng: 10 };
/** One place is shown with its surroundings. Several are shown close enough to tell them apart. */
const MAX_FIT_ZOOMS = { onePlace: 6.5, severalPlaces: 9.5 };
/** Leaves room for a pin's card above and the app's controls below. */
const FIT_PADDING_PX: [number, number] = [64, 76];

const data: MapData = JSON.parse(document.getElementById('map-data')?.textContent ?? '');
const isAnimated = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
const map = createMap('map', {
  attributionControl: false,
  zoomControl: false,
  scrollWheelZoom: false,
  fadeAnimation: false,
  zoomAnimation: isAnimated,
  inertia: isAnimated,
  zoomSnap: 0.25,
  minZoom: 0.5,
  maxZoom: MAX_ZOOM,
  maxBounds: latLngBounds([-85, -720], [85, 720]),
  maxBoundsViscosity: 1,
}).setView(WORLD_CENTER, 0.5);
const markerLayer = layerGroup().addTo(map);

let pins: MapPin[] = [];
let tiles: { layer: VectorTileLayer; colorsJson: string } | undefined;
let hasFitted = false;

function sendEvent(event: MapEvent): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(event));
  else window.parent.postMessage(JSON.stringify(event), '*');
}

function fitPositions(positions: MapPosition[]): void {
  const animate = isAnimated && hasFitted;
  hasFitted = true;
  map.invalidateSize();
  if (positions.length === 0) {
    map.setView(WORLD_CENTER, 1, { animate });
    return;
  }
  const latitudes = positions.map((position) => position.lat);
  const { west, east } = getLongitudeRange(positions.map((position) => position.lng));
  map.fitBounds(latLngBounds([Math.min(...latitudes), west], [Math.max(...latitudes), east]), {
    padding: FIT_PADDING_PX,
    maxZoom: positions.length === 1 ? MAX_FIT_ZOOMS.onePlace : MAX_FIT_ZOOMS.severalPlaces,
    animate,
  });
}

function handlePinPress(pressedPins: MapPin[]): void {
  if (pressedPins.length > 1 && map.getZoom() < MAX_ZOOM) {
    const previousZoom = map.getZoom();
    const bounds = latLngBounds(pressedPins);
    const fittedZoom = map.getBoundsZoom(bounds.pad(0.6));
    map.setView(bounds.getCenter(), Math.max(fittedZoom, previousZoom + 1), {
      animate: isAnimated,
    });
    return;
  }
  sendEvent({ type: 'select', placeIds: pressedPins.map((pin) => pin.placeId) });
}

function drawMarkers(): void {
  const pinMarkers = createPinMarkers(map, pins, handlePinPress);
  const pinBoxes = pinMarkers.map(({ box }) => box);
  markerLayer.clearLayers();
  for (const { marker } of pinMarkers) markerLayer.addLayer(marker);
  for (const marker of createLabelMarkers(map, data.labels, pinBoxes)) markerLayer.addLayer(marker);
}

function applyColors(colors: MapColors): void {
  const colorsJson = JSON.stringify(colors);
  if (tiles?.colorsJson === colorsJson) return;
  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  tiles?.layer.remove();
  tiles = { layer: new VectorTileLayer(data.tiles, colors).addTo(map), colorsJson };
}

function runCommand(command: MapCommand): void {
  switch (command.type) {
    case 'render':
      pins = command.pins;
      applyColors(command.colors);
      drawMarkers();
      break;
    case 'fit':
      fitPositions(command.positions);
      break;
    case 'zoom':
      map.setZoom(map.getZoom() + command.delta, { animate: isAnimated });
      break;
  }
}

map.on('moveend', () => {
  if (tiles) drawMarkers();
  const { lat, lng } = map.getCenter().wrap();
  sendEvent({ type: 'move', center: { lat, lng } });
});

// react-native-webview dispatches on `document` on Android, so the listener uses the capture phase.
window.addEventListener('message', (event) => runCommand(JSON.parse(event.data)), true);

// Labels are measured, so the fonts load first.
void Promise.allSettled([...document.fonts].map((font) => font.load())).then(() =>
  sendEvent({ type: 'ready' }),
);
