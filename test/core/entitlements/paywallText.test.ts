import { describeOffering } from '@/core/entitlements/paywallText';
import { type Offering, SUBSCRIPTION_PRODUCT_IDS } from '@/core/entitlements/products';

const YEARLY: Offering = {
  productId: SUBSCRIPTION_PRODUCT_IDS.yearly,
  plan: 'yearly',
  localizedPrice: '19,99 €',
  freeTrialDays: 7,
};

describe('describeOffering', () => {
  it('offers the free week to an eligible user', () => {
    expect(describeOffering(YEARLY)).toEqual({
      title: 'Yearly',
      trialLabel: 'First week free',
      priceLabel: '19,99 € / year',
      buttonLabel: 'Start my free week',
      renewalTerms:
        'Free for 7 days, then 19,99 € a year. Renews automatically until you cancel in your store account.',
    });
  });

  it('mentions no trial to an ineligible user', () => {
    expect(describeOffering({ ...YEARLY, freeTrialDays: null })).toMatchObject({
      trialLabel: null,
      buttonLabel: 'Subscribe for 19,99 € a year',
      renewalTerms: '19,99 € a year. Renews automatically until you cancel in your store account.',
    });
  });

  it('states the monthly period', () => {
    const text = describeOffering({
      ...YEARLY,
      plan: 'monthly',
      localizedPrice: '¥600',
      freeTrialDays: null,
    });

    expect(text).toMatchObject({
      title: 'Monthly',
      priceLabel: '¥600 / month',
      buttonLabel: 'Subscribe for ¥600 a month',
    });
  });

  it('states the true length of a trial that is not a week', () => {
    expect(describeOffering({ ...YEARLY, freeTrialDays: 3 })).toMatchObject({
      trialLabel: 'First 3 days free',
      buttonLabel: 'Start my free trial',
      renewalTerms: expect.stringMatching(/^Free for 3 days, then/),
    });
  });
});
