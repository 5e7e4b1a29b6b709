import { describe, expect, it } from 'vitest';
import { addSignInFailure } from './sign-in-lock';

const now = new Date('2027-01-10T12:00:00Z');

function createFailures(
  consecutiveFailureCount: number,
  recentFailureCount: number,
  failureTime = '2027-01-10T08:00:00Z',
) {
  const recentFailureTimes = Array.from(
    { length: recentFailureCount },
    () => new Date(failureTime),
  );
  return { consecutiveFailureCount, recentFailureTimes, lockedUntil: null };
}

describe('addSignInFailure', () => {
  it('does not lock at the fourth consecutive failure', () => {
    expect(addSignInFailure(createFailures(3, 3), now).lockedUntil).toBeNull();
  });

  it('locks for 15 minutes at the fifth consecutive failure', () => {
    expect(addSignInFailure(createFailures(4, 4), now).lockedUntil).toEqual(
      new Date('2027-01-10T12:15:00Z'),
    );
  });

  it('locks at the twentieth failure until the oldest one is 24 hours old', () => {
    expect(addSignInFailure(createFailures(0, 19), now).lockedUntil).toEqual(
      new Date('2027-01-11T08:00:00Z'),
    );
  });

  it('drops failures that are older than 24 hours', () => {
    const failures = addSignInFailure(createFailures(0, 19, '2027-01-09T11:00:00Z'), now);

    expect(failures).toEqual({
      consecutiveFailureCount: 1,
      recentFailureTimes: [now],
      lockedUntil: null,
    });
  });
});
