import { Asset } from 'expo-asset';

/** The page that `npm run build:map` writes. */
export function getMapAsset(): Asset {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets through require.
  return Asset.fromModule(require('../../../assets/map/map.html'));
}
