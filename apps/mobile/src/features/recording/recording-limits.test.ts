import { calculateAvailableSec, getDurationLimit, getWarningMinutes } from './recording-limits';

function createUpload(durationSec, { mediaType = 'audio', isRegistered = false } = {}) {
  return { isRegistered, target: { kind: 'recording', mediaType, durationSec } };
}

describe('calculateAvailableSec', () => {
  const entitlement = { remainingSec: 600, video: false };

  it('subtracts recordings that the server has not charged', () => {
    expect(calculateAvailableSec(entitlement, [createUpload(120), createUpload(60)])).toBe(420);
  });

  it('does not subtract a charged recording twice', () => {
    expect(calculateAvailableSec(entitlement, [createUpload(120, { isRegistered: true })])).toBe(
      600,
    );
  });

  it('ignores a recording that is longer than the balance', () => {
    expect(calculateAvailableSec(entitlement, [createUpload(900)])).toBe(600);
  });

  it('ignores a video on a voice-only plan', () => {
    expect(calculateAvailableSec(entitlement, [createUpload(60, { mediaType: 'video' })])).toBe(
      600,
    );
  });

  it('clamps an encoder overshoot at 0', () => {
    expect(calculateAvailableSec(entitlement, [createUpload(602)])).toBe(0);
  });
});

it.each([
  ['audio', 54_000, { maxDurationSec: 54_000, reason: 'quota_limit' }],
  ['video', 54_000, { maxDurationSec: 1800, reason: 'video_limit' }],
  ['video', 60, { maxDurationSec: 60, reason: 'quota_limit' }],
])('limits %s with remainingSec %d to %j', (mediaType, remainingSec, expectedLimit) => {
  expect(getDurationLimit(mediaType, remainingSec)).toEqual(expectedLimit);
});

it.each([
  [301, null],
  [300, 5],
  [61, 5],
  [60, 1],
])('maps remainingSec %d to the warning threshold %s', (remainingSec, expectedMinutes) => {
  expect(getWarningMinutes(remainingSec)).toBe(expectedMinutes);
});
