import { divIcon, type Map as LeafletMap, type Marker, marker } from 'leaflet';
import type { MapPin } from '../../../apps/mobile/src/infrastructure/platform/map-messages';
import { createTextElement, measureText } from './elements';
import { type Box, clusterItems, getNearestLongitude } from './layout';

// These sizes follow `.pin` in map-page.css.
const NAME_FONT = '16px Literata';
const MIN_CARD_WIDTH_PX = 96;
const MAX_CARD_WIDTH_PX = 160;
/** Includes room for the count that follows a cluster's name. */
const CARD_PADDING_PX = 44;
const PIN_HEIGHT_ABOVE_PX = 60;
const PIN_HEIGHT_BELOW_PX = 12;

function getPinWidth(pin: MapPin): number {
  const width = measureText(pin.name, NAME_FONT) + CARD_PADDING_PX;
  return Math.min(Math.max(width, MIN_CARD_WIDTH_PX), MAX_CARD_WIDTH_PX);
}

function getPinBox(map: LeafletMap, pin: MapPin): Box {
  const { x, y } = map.latLngToContainerPoint(pin);
  const halfWidth = getPinWidth(pin) / 2;
  return {
    left: x - halfWidth,
    right: x + halfWidth,
    top: y - PIN_HEIGHT_ABOVE_PX,
    bottom: y + PIN_HEIGHT_BELOW_PX,
  };
}

function formatClusterYears(pins: MapPin[]): string {
  const years = pins.flatMap((pin) => [pin.yearFrom, pin.yearTo]).filter((year) => year !== null);
  if (years.length === 0) return '';
  return [...new Set([Math.min(...years), Math.max(...years)])].join('–');
}

function createPinElement(first: MapPin, pins: MapPin[]): HTMLElement {
  const isCluster = pins.length > 1;
  const yearsLabel = isCluster ? formatClusterYears(pins) : first.yearsLabel;
  const card = createTextElement('pin-card');
  card.append(
    createTextElement('pin-name', isCluster ? `${first.name} +${pins.length - 1}` : first.name),
    createTextElement('pin-years', yearsLabel),
  );

  const element = document.createElement('button');
  element.className = 'pin';
  element.classList.toggle('is-selected', first.isSelected);
  element.classList.toggle('is-dimmed', first.isDimmed);
  const names = pins.map((pin) => pin.name);
  element.setAttribute('aria-label', [...names, yearsLabel].filter(Boolean).join(', '));
  element.append(card, createTextElement('pin-dot', isCluster ? String(pins.length) : ''));
  return element;
}

function getPinPriority(pin: MapPin): number {
  return Number(pin.isSelected) * 2 + Number(!pin.isDimmed);
}

/** Returns one marker for each cluster of pins at the current zoom, with the area that it covers. */
export function createPinMarkers(
  map: LeafletMap,
  pins: MapPin[],
  onPress: (pins: MapPin[]) => void,
): { marker: Marker; box: Box }[] {
  const centerLng = map.getCenter().lng;
  const orderedPins = pins
    .map((pin) => ({ ...pin, lng: getNearestLongitude(pin.lng, centerLng) }))
    .sort((left, right) => getPinPriority(right) - getPinPriority(left));

  return clusterItems(orderedPins, (pin) => getPinBox(map, pin)).map(({ first, items, box }) => {
    // A highlighted pin hides the dimmed pins below it instead of counting them.
    const shownPins = items.filter((pin) => pin.isDimmed === first.isDimmed);
    const icon = divIcon({
      html: createPinElement(first, shownPins),
      className: '',
      iconSize: [0, 0],
    });
    const pinMarker = marker(first, { icon, keyboard: false, zIndexOffset: 1_000 });
    return { marker: pinMarker.on('click', () => onPress(shownPins)), box };
  });
}
