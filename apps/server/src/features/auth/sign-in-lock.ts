import dayjs from 'dayjs';

const MAX_CONSECUTIVE_FAILURES = 5;
const LOCK_DURATION_MINUTES = 15;
const MAX_FAILURES_PER_WINDOW = 20;
export const FAILURE_WINDOW_HOURS = 24;

export interface SignInFailures {
  /** Failures since the last lock or successful sign-in. */
  consecutiveFailureCount: number;
  /** Oldest first. A successful sign-in does not clear them. */
  recentFailureTimes: Date[];
  lockedUntil: Date | null;
}

export function addSignInFailure(failures: SignInFailures, now: Date): SignInFailures {
  const windowStart = dayjs(now).subtract(FAILURE_WINDOW_HOURS, 'hour');
  const recentFailureTimes = [
    ...failures.recentFailureTimes.filter((failureTime) => windowStart.isBefore(failureTime)),
    now,
  ];
  const consecutiveFailureCount = failures.consecutiveFailureCount + 1;
  const isWindowFull = recentFailureTimes.length >= MAX_FAILURES_PER_WINDOW;
  if (consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES && !isWindowFull) {
    return { consecutiveFailureCount, recentFailureTimes, lockedUntil: null };
  }

  const lockEnd = dayjs(now).add(LOCK_DURATION_MINUTES, 'minute');
  const windowEnd = dayjs(recentFailureTimes[0]).add(FAILURE_WINDOW_HOURS, 'hour');
  const lockedUntil = isWindowFull && windowEnd.isAfter(lockEnd) ? windowEnd : lockEnd;
  return { consecutiveFailureCount: 0, recentFailureTimes, lockedUntil: lockedUntil.toDate() };
}
