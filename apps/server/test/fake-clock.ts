import type { Clock } from '../src/infrastructure/clock';

export interface FakeClock extends Clock {
  setNow(isoTimestamp: string): void;
  advance(durationMs: number): void;
  reset(): void;
}

const TEST_START_TIME = '2027-01-10T12:00:00.000Z';

export function createFakeClock(): FakeClock {
  let nowMs = Date.parse(TEST_START_TIME);
  return {
    getNow: () => new Date(nowMs),
    setNow: (isoTimestamp) => {
      nowMs = Date.parse(isoTimestamp);
    },
    advance: (durationMs) => {
      nowMs += durationMs;
    },
    reset: () => {
      nowMs = Date.parse(TEST_START_TIME);
    },
  };
}
