export function clampValue(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
