import { DAYS_PER_WEEK } from '@/core/time/intervals';

import type { Offering, SubscriptionPlan } from './products';

const PLAN_NAMES: Record<SubscriptionPlan, { title: string; periodName: string }> = {
  yearly: { title: 'Yearly', periodName: 'year' },
  monthly: { title: 'Monthly', periodName: 'month' },
};

export interface OfferingText {
  readonly title: string;
  /** "First week free", or null if the account gets no trial. */
  readonly trialLabel: string | null;
  /** "$19.99 / year" */
  readonly priceLabel: string;
  readonly buttonLabel: string;
  readonly renewalTerms: string;
}

/** Returns the paywall text for `offering`, with the store's price string unchanged. */
export function describeOffering({ plan, localizedPrice, freeTrialDays }: Offering): OfferingText {
  const { title, periodName } = PLAN_NAMES[plan];
  const priceLabel = `${localizedPrice} / ${periodName}`;
  const recurringPrice = `${localizedPrice} a ${periodName}`;
  const renewalTerms = `${recurringPrice}. Renews automatically until you cancel in your store account.`;
  if (freeTrialDays === null) {
    return {
      title,
      trialLabel: null,
      priceLabel,
      buttonLabel: `Subscribe for ${recurringPrice}`,
      renewalTerms,
    };
  }

  const isFreeWeek = freeTrialDays === DAYS_PER_WEEK;
  return {
    title,
    trialLabel: isFreeWeek ? 'First week free' : `First ${freeTrialDays} days free`,
    priceLabel,
    buttonLabel: isFreeWeek ? 'Start my free week' : 'Start my free trial',
    renewalTerms: `Free for ${freeTrialDays} days, then ${renewalTerms}`,
  };
}
