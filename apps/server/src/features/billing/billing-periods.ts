import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export interface BillingPeriod {
  start: Date;
  end: Date;
}

export function addMonths(instant: Date, monthCount: number): Date {
  return dayjs.utc(instant).add(monthCount, 'month').toDate();
}

/**
 * Every boundary is computed from `startedAt` and not from the previous boundary, so a purchase on
 * 31 January renews on 28 February and then on 31 March.
 */
export function getBillingPeriod(startedAt: Date, now: Date): BillingPeriod {
  const calendarMonthCount =
    (now.getUTCFullYear() - startedAt.getUTCFullYear()) * 12 +
    now.getUTCMonth() -
    startedAt.getUTCMonth();
  const hasRenewedThisMonth = addMonths(startedAt, calendarMonthCount) <= now;
  const periodIndex = Math.max(
    0,
    hasRenewedThisMonth ? calendarMonthCount : calendarMonthCount - 1,
  );
  return { start: addMonths(startedAt, periodIndex), end: addMonths(startedAt, periodIndex + 1) };
}
