import { Asset } from 'expo-asset';

/** The page that `npm run build:map` writes. */
export function getMapAsset(): Asset {
  return Asset.fromModule(require('../../../assets/map/map.html'));
}
