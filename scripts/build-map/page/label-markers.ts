import { divIcon, type Map as LeafletMap, type Marker, marker } from 'leaflet';
import type { MapData } from '../map-data';
import { createTextElement, measureText } from './elements';
import { type Box, getNearestLongitude, isOverlapping } from './layout';

const MAX_COUNTRY_LABEL_ZOOM = 7;
const LABEL_MARGIN_PX = 14;
const LABEL_HEIGHT_PX = 18;
/** The app draws its zoom controls over this much of the lower right corner. */
const CONTROLS_SIZE_PX = { width: 156, height: 58 };

// These sizes follow `.country` and `.town` in map-page.css.
const COUNTRY_CHARACTER_WIDTH_PX = 9.6;
const TOWN_FONT = '14px Literata';
const TOWN_DOT_WIDTH_PX = 8;

type LabelKind = 'country' | 'town';

function getLabelBox(kind: LabelKind, name: string, { x, y }: { x: number; y: number }): Box {
  const width =
    kind === 'country'
      ? name.length * COUNTRY_CHARACTER_WIDTH_PX
      : measureText(name, TOWN_FONT) + TOWN_DOT_WIDTH_PX;
  const left = kind === 'country' ? x - width / 2 : x;
  return {
    left,
    right: left + width,
    top: y - LABEL_HEIGHT_PX / 2,
    bottom: y + LABEL_HEIGHT_PX / 2,
  };
}

function addMargin({ left, top, right, bottom }: Box): Box {
  return {
    left: left - LABEL_MARGIN_PX,
    top: top - LABEL_MARGIN_PX,
    right: right + LABEL_MARGIN_PX,
    bottom: bottom + LABEL_MARGIN_PX,
  };
}

/** Returns the most important labels that fit in the view without touching a pin or each other. */
export function createLabelMarkers(
  map: LeafletMap,
  labels: MapData['labels'],
  pinBoxes: Box[],
): Marker[] {
  const zoom = map.getZoom();
  const size = map.getSize();
  const bounds = map.getBounds();
  const centerLng = map.getCenter().lng;
  const controlsBox = {
    left: size.x - CONTROLS_SIZE_PX.width,
    top: size.y - CONTROLS_SIZE_PX.height,
    right: size.x,
    bottom: size.y,
  };
  const occupiedBoxes = [...pinBoxes, controlsBox];
  const markers: Marker[] = [];
  const groups = [
    ['country', zoom < MAX_COUNTRY_LABEL_ZOOM ? labels.countries : []],
    ['town', labels.towns],
  ] as const;

  for (const [kind, candidates] of groups) {
    for (const [name, lat, lng, minZoom] of candidates) {
      if (zoom < minZoom) continue;
      const position = { lat, lng: getNearestLongitude(lng, centerLng) };
      if (!bounds.contains([position.lat, position.lng])) continue;

      const box = getLabelBox(kind, name, map.latLngToContainerPoint(position));
      const isClipped = box.left < 0 || box.top < 0 || box.right > size.x || box.bottom > size.y;
      if (isClipped || occupiedBoxes.some((occupied) => isOverlapping(occupied, box))) continue;

      occupiedBoxes.push(addMargin(box));
      const element = createTextElement(kind, name);
      element.setAttribute('aria-hidden', 'true');
      const icon = divIcon({ html: element, className: '', iconSize: [0, 0] });
      markers.push(marker(position, { icon, interactive: false, keyboard: false }));
    }
  }
  return markers;
}
