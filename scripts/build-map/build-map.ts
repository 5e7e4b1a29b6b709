import { writeFile } from 'node:fs/promises';
import { createMapDocument } from './map-document';
import { buildLabels } from './map-labels';
import { buildTiles } from './map-tiles';

const OUTPUT_URL = new URL('../../apps/mobile/assets/map/map.html', import.meta.url);

const html = await createMapDocument({ tiles: buildTiles(), labels: await buildLabels() });
await writeFile(OUTPUT_URL, html);
console.log(`Wrote ${Buffer.byteLength(html)} bytes to ${OUTPUT_URL.pathname}`);
