import { describe, expect, it } from 'vitest';
import { getBillingPeriod } from './billing-periods';

describe('getBillingPeriod for a purchase on 31 January', () => {
  it.each([
    ['2027-01-31T09:00:00.000Z', '2027-01-31T09:00:00.000Z', '2027-02-28T09:00:00.000Z'],
    ['2027-02-28T08:59:59.999Z', '2027-01-31T09:00:00.000Z', '2027-02-28T09:00:00.000Z'],
    ['2027-02-28T09:00:00.000Z', '2027-02-28T09:00:00.000Z', '2027-03-31T09:00:00.000Z'],
    ['2027-03-30T12:00:00.000Z', '2027-02-28T09:00:00.000Z', '2027-03-31T09:00:00.000Z'],
    ['2027-05-01T00:00:00.000Z', '2027-04-30T09:00:00.000Z', '2027-05-31T09:00:00.000Z'],
    ['2028-02-29T09:00:00.000Z', '2028-02-29T09:00:00.000Z', '2028-03-31T09:00:00.000Z'],
  ])('at %s runs from %s to %s', (now, expectedStart, expectedEnd) => {
    const period = getBillingPeriod(new Date('2027-01-31T09:00:00.000Z'), new Date(now));

    expect(period).toEqual({ start: new Date(expectedStart), end: new Date(expectedEnd) });
  });
});
