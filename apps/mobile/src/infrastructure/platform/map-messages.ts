/** The JSON messages between the app and the map page. The page imports these types too. */

export interface MapPosition {
  lat: number;
  lng: number;
}

export interface MapPin extends MapPosition {
  placeId: string;
  name: string;
  yearFrom: number | null;
  yearTo: number | null;
  yearsLabel: string;
  isSelected: boolean;
  isDimmed: boolean;
}

export type MapColors = Record<
  | 'water'
  | 'land'
  | 'coast'
  | 'border'
  | 'label'
  | 'pin'
  | 'onPin'
  | 'selectedPin'
  | 'dimmedPin'
  | 'card'
  | 'cardBorder'
  | 'cardText',
  string
>;

export type MapCommand =
  | { type: 'render'; pins: MapPin[]; colors: MapColors }
  /** Without positions the map shows the world. */
  | { type: 'fit'; positions: MapPosition[] }
  | { type: 'zoom'; delta: number };

export type MapEvent =
  | { type: 'ready' }
  /** Holds several ids when the places overlap at the highest zoom. */
  | { type: 'select'; placeIds: string[] }
  | { type: 'move'; center: MapPosition };
