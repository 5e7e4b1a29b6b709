import { type PlanId, planIdSchema } from '@oftentold/contracts';
import { getLocales } from 'expo-localization';
import type { PlanOffer } from '@oftentold/mobile/src/infrastructure/platform/account-services';
import { formatPrice } from '@oftentold/mobile/src/shared/i18n';

const DEFAULT_CURRENCY = 'USD';
const DEFAULT_PRICES: Record<PlanId, number> = {
  keepsake: 7.99,
  legacy: 14.99,
  family_keepsake: 19.99,
  family_legacy: 34.99,
};

const PRICES_BY_CURRENCY: Record<string, Record<PlanId, number>> = {
  GBP: { keepsake: 6.99, legacy: 12.99, family_keepsake: 17.99, family_legacy: 29.99 },
  BRL: { keepsake: 39.9, legacy: 74.9, family_keepsake: 99.9, family_legacy: 174.9 },
  INR: { keepsake: 399, legacy: 749, family_keepsake: 999, family_legacy: 1749 },
  JPY: { keepsake: 1200, legacy: 2200, family_keepsake: 3000, family_legacy: 5200 },
};

// A browser reports a region but no currency.
const CURRENCIES_BY_REGION: Record<string, string> = {
  BR: 'BRL',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  PT: 'EUR',
};

export function listFakeOffers(): PlanOffer[] {
  const { currencyCode, regionCode } = getLocales()[0];
  const currency = currencyCode ?? CURRENCIES_BY_REGION[regionCode ?? ''] ?? DEFAULT_CURRENCY;
  const prices = PRICES_BY_CURRENCY[currency] ?? DEFAULT_PRICES;
  return planIdSchema.options.map((planId) => ({
    planId,
    localizedPrice: formatPrice(prices[planId], currency),
  }));
}
