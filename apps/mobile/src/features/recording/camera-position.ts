import type { CameraPosition } from '../../infrastructure/platform/recording-services';

export function getOppositePosition(position: CameraPosition): CameraPosition {
  return position === 'back' ? 'front' : 'back';
}
