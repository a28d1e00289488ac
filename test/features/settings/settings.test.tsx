import { readFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';

import * as palette from '@/theme/palette';
import { LONDON } from '@dev/samplePlaces';
import { openSettings, updateStore } from '@test/features/paywall/billingSetup';
import { openTab, pressButton, pressControl, restartApp } from '@test/support/renderApp';

describe('Premium card', () => {
  it('shows the renewal date in the phone’s time zone', async () => {
    await openSettings({
      entitlementSource: 'subscription',
      expiresAtMs: Date.parse('2027-06-30T23:30:00Z'),
    });

    expect(screen.getByText('Subscription · Renews Jul 1, 2027')).toBeVisible();
  });

  it('offers the plans only after a refund', async () => {
    const services = await openSettings({ entitlementSource: 'subscription' });
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();

    await updateStore(services, { entitlementSource: 'none' });

    expect(screen.getByRole('button', { name: 'See plans' })).toBeVisible();
  });
});

describe('preferences', () => {
  it('keeps every choice after a restart', async () => {
    const choices = [
      ['radio', 'Parchment'],
      ['radio', 'Sparkle'],
      ['switch', /Night mode/],
      ['switch', /Send usage statistics/],
    ] as const;
    const services = await openSettings();
    for (const [role, name] of choices) await pressControl(role, name);

    await restartApp(services);
    await openTab('Settings');

    for (const [role, name] of choices) expect(screen.getByRole(role, { name })).toBeChecked();
  });

  it('renders no frame with the default palette after a restart in night mode', async () => {
    const services = await openSettings();
    await pressControl('switch', /Night mode/);
    const getPalette = jest.spyOn(palette, 'getPalette');

    await restartApp(services);

    expect(getPalette).toHaveReturnedWith(palette.NIGHT_PALETTE);
    expect(getPalette).not.toHaveReturnedWith(palette.DEFAULT_PALETTE);
  });

  it('says that night mode overrides the styles only while it is on', async () => {
    await openSettings();
    expect(screen.queryByText(/overrides every style/)).toBeNull();

    await pressControl('switch', /Night mode/);

    expect(screen.getByText(/overrides every style/)).toBeVisible();
  });

  it('sends usage events only while the statistics switch is on', async () => {
    const { backend } = await openSettings();

    await pressControl('radio', 'Vibrant');
    await pressControl('switch', /Send usage statistics/);
    await pressControl('switch', /Night mode/);
    await pressControl('switch', /Send usage statistics/);
    await pressControl('radio', 'Clean');

    expect(backend.sendUsageEvent.mock.calls.map(([event]) => event.feature)).toEqual([
      'settings.enableNightMode',
    ]);
  });

  it.each([
    [LONDON, 'London, England, United Kingdom'],
    [{ ...LONDON, source: 'gps' }, 'Current location · London'],
    [null, 'Not set yet'],
  ] as const)('describes own place %#', async (ownPlace, expectedText) => {
    await openSettings({}, { ownPlace });

    expect(screen.getByRole('button', { name: /My location/ })).toHaveTextContent(expectedText, {
      exact: false,
    });
  });

  it('describes a device fix as last known after location is denied', async () => {
    const { lifecycle, location } = await openSettings({}, { ownPlace: { ...LONDON, source: 'gps' } });

    await act(async () => lifecycle.setInForeground(false));
    location.setResult({ status: 'denied' });
    await act(async () => lifecycle.setInForeground(true));

    expect(screen.getByText('Last known location · London')).toBeVisible();
  });
});

describe('purchases', () => {
  it('has no Manage subscription for a user who never subscribed', async () => {
    await openSettings();

    expect(screen.queryByText('Manage subscription')).toBeNull();
  });

  it('keeps Manage subscription after the subscription lapses', async () => {
    const services = await openSettings({ entitlementSource: 'subscription' });

    await updateStore(services, { entitlementSource: 'none' });

    expect(screen.getByText('Manage subscription')).toBeVisible();
  });

  it('opens the store’s subscription page', async () => {
    const { billing } = await openSettings({ entitlementSource: 'subscription' });
    const openPage = jest.spyOn(billing, 'openSubscriptionManagement');

    await pressButton('Manage subscription');

    expect(openPage).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['subscription', 'Premium restored'],
    [null, 'Nothing to restore'],
  ] as const)('reports a restore that finds %s', async (restorableSource, name) => {
    await openSettings({ restorableSource });

    await pressButton('Restore purchases');

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  it.each(['Manage subscription', 'Restore purchases', 'Redeem offer code'])(
    'reports an unreachable store for %s',
    async (name) => {
      const { billing } = await openSettings({
        entitlementSource: 'subscription',
        offerCodeEntry: 'systemSheet',
      });
      billing.updateConfiguration({ storeStatus: 'offline' });

      await pressButton(name);

      expect(screen.getByRole('heading', { name: 'Can’t reach the store' })).toBeVisible();
    },
  );
});

describe('offer code', () => {
  async function redeemTypedCode(typedCode: string) {
    await pressButton('Redeem offer code');
    fireEvent.changeText(screen.getByLabelText('Offer code'), typedCode);
    await pressButton('Redeem');
  }

  it('is redeemed in the system sheet without a dialog', async () => {
    await openSettings({ offerCodeEntry: 'systemSheet' });

    await pressButton('Redeem offer code');

    expect(screen.getByText('All set. Premium is unlocked.')).toBeVisible();
  });

  it('is redeemed as typed, with spaces and hyphens', async () => {
    await openSettings();

    await redeemTypedCode(' stars-2027 ');

    expect(screen.getByText('Offer code · Renews automatically')).toBeVisible();
  });

  it('claims no success until the store accepts the code', async () => {
    await openSettings({ isOfferCodeAccepted: false });

    await redeemTypedCode('EXPIRED');

    expect(screen.getByText(/as soon as the store accepts your code/)).toBeVisible();
  });

  it('claims no success for an account that already had Premium', async () => {
    await openSettings({ entitlementSource: 'subscription', isOfferCodeAccepted: false });

    await redeemTypedCode('EXPIRED');

    expect(screen.getByText(/as soon as the store accepts your code/)).toBeVisible();
  });

  it.each([
    ['STARS?', 'available', /doesn’t look like a code/],
    ['STARS', 'offline', /Can’t reach the store/],
  ] as const)('keeps "%s" beside its error when the store is %s', async (typedCode, storeStatus, error) => {
    await openSettings({ storeStatus });

    await redeemTypedCode(typedCode);

    expect(screen.getByRole('alert')).toHaveTextContent(error);
    expect(screen.getByLabelText('Offer code')).toHaveDisplayValue(typedCode);
  });

  it('is still in the field after the dialog is closed and reopened', async () => {
    await openSettings({ storeStatus: 'offline' });
    await redeemTypedCode('STARS');

    await pressButton('Cancel');
    await pressButton('Redeem offer code');

    expect(screen.getByLabelText('Offer code')).toHaveDisplayValue('STARS');
  });
});

describe('legal pages', () => {
  it('states the server’s retention period for photos and statistics', async () => {
    await openSettings();

    await pressButton('Privacy');

    expect(screen.getAllByText(/We delete it after 90 days/)).toHaveLength(2);
  });

  it.each([
    ['magvar', 'node_modules/magvar/LICENSE'],
    ['geo-tz', 'node_modules/geo-tz/LICENSE.md'],
  ])('shows the notice that the installed %s ships', async (source, licensePath) => {
    const licenseText = readFileSync(licensePath, 'utf8').replace(/\s+/g, ' ').trim();
    await openSettings();

    await pressButton('Credits');
    await pressButton(new RegExp(source));

    expect(screen.getByText(licenseText.slice(licenseText.indexOf('Copyright')))).toBeOnTheScreen();
  });
});
