/* The custom properties are the `MapColors` that the app sends. */
@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: Literata;
  src: url('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf');
}

@font-face {
  font-family: 'IBM Plex Mono';
  src: url('@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  background: var(--water, transparent);
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

#map {
  outline: none;
}

/* Leaflet sets the size inline. See CANVAS_SIZE_PX. */
.leaflet-tile {
  width: 257px !important;
  height: 257px !important;
}

.country,
.town {
  position: absolute;
  top: -9px;
  color: var(--label);
  white-space: nowrap;
  text-shadow:
    0 0 2px var(--land),
    0 0 3px var(--land),
    0 0 4px var(--land);
}

.country {
  font:
    14px/18px 'IBM Plex Mono',
    monospace;
  letter-spacing: 1.2px;
  text-transform: uppercase;
  transform: translateX(-50%);
  opacity: 0.8;
}

.town {
  padding-left: 8px;
  font:
    14px/18px Literata,
    serif;
}

.town::before {
  content: '';
  position: absolute;
  top: 7px;
  left: -2px;
  width: 4px;
  height: 4px;
  border-radius: 2px;
  background: var(--label);
}

.pin {
  position: absolute;
  bottom: -12px;
  padding: 0 0 26px;
  border: 0;
  background: none;
  transform: translateX(-50%);
  cursor: pointer;
}

.pin:active {
  opacity: 0.7;
}

.pin-card {
  display: block;
  box-sizing: border-box;
  min-width: 48px;
  max-width: 160px;
  padding: 3px 9px;
  border: 1px solid var(--cardBorder);
  border-radius: 10px;
  background: var(--card);
  box-shadow: 0 2px 8px rgb(0 0 0 / 14%);
}

.pin-name,
.pin-years {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.pin-name {
  color: var(--cardText);
  font:
    16px/21px Literata,
    serif;
}

.pin-years {
  color: var(--pin);
  font:
    14px/17px 'IBM Plex Mono',
    monospace;
}

.pin-dot {
  position: absolute;
  bottom: 12px;
  left: 50%;
  min-width: 12px;
  min-height: 12px;
  border: 2px solid var(--card);
  border-radius: 20px;
  background: var(--pin);
  color: var(--onPin);
  font:
    14px/22px 'IBM Plex Mono',
    monospace;
  transform: translate(-50%, 50%);
}

.pin-dot:not(:empty) {
  box-sizing: border-box;
  min-width: 26px;
  padding: 0 4px;
}

.is-selected .pin-card {
  border-color: var(--pin);
  background: var(--pin);
}

.is-selected .pin-name,
.is-selected .pin-years {
  color: var(--onPin);
}

.is-selected .pin-dot {
  box-shadow: 0 0 0 3px var(--selectedPin);
}

/* Outside the chosen decade a pin is a dot with a full-size touch target. */
.is-dimmed {
  bottom: -24px;
  width: 48px;
  height: 48px;
}

.is-dimmed .pin-card {
  display: none;
}

.is-dimmed .pin-dot {
  bottom: 24px;
  background: var(--dimmedPin);
}
