import { getUserPath } from '@cuebook/core/paths';
import { getUsagePeriod } from '@cuebook/core/plans';
import { getStoragePrefix } from '@cuebook/mobile/features/offline/storageLayout';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { buildSource } from '../support/seedSource';
import { pressButton } from './support/screenActions';
import { backend, createTestAccount } from './support/testBackend';
import { createTestPhone } from './support/testPhone';

const YEARLY_BUTTON = 'Get Pro for $79.99 a year';

let phone;
let account;

beforeEach(() => {
  phone = createTestPhone();
});
afterEach(() => jest.restoreAllMocks());

async function openScreen(url, userFields) {
  account = await createTestAccount(userFields);
  await phone.launch({ account, url });
}

function readUser() {
  return backend.readDocument(getUserPath(account.userId));
}

async function waitForCacheFile(name) {
  const path = `${getStoragePrefix(account.userId, 'cache')}/${name}`;
  await waitFor(async () => expect(await phone.services.files.getSize(path)).not.toBeNull());
}

async function countPushDevices() {
  const devices = await backend.readCollection('pushDevices');
  return devices.filter(({ userId }) => userId === account.userId).length;
}

describe('Settings', () => {
  test("shows this period's usage only", async () => {
    await openScreen('/settings', {
      usageMonth: getUsagePeriod('minutes', Date.now()),
      minutesUsedThisMonth: 73,
      usageDay: '2020-01-01',
      chatMessagesUsedToday: 6,
    });

    expect(await screen.findByText('73 of 120 minutes used')).toBeOnTheScreen();
    expect(screen.getByText('0 of 20')).toBeOnTheScreen();
  });

  test('shows the Free plan after Pro has expired', async () => {
    await openScreen('/settings', { plan: 'pro', planExpiresAt: Date.now() - 1 });
    expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });

  test('sends a language chosen offline after reconnecting', async () => {
    await openScreen('/settings');
    await screen.findByText(account.email);
    await phone.setOnline(false);

    await pressButton(/Translate to/);
    fireEvent.press(screen.getByRole('radio', { name: /Spanish/ }));
    await phone.setOnline(true);

    await waitFor(async () => expect((await readUser()).defaultTargetLang).toBe('es'));
  });

  test('turns translation off when its target becomes the spoken language', async () => {
    await openScreen('/settings', { defaultTargetLang: 'en' });
    await screen.findByText(account.email);

    await pressButton(/Spoken language/);
    fireEvent.press(screen.getByRole('radio', { name: /English/ }));

    await waitFor(async () =>
      expect(await readUser()).toMatchObject({ defaultLang: 'en', defaultTargetLang: null }),
    );
  });

  test('clears downloads', async () => {
    account = await createTestAccount();
    const { source } = await backend.seedSource(account.userId, ['Hello.']);
    const path = `${getStoragePrefix(account.userId, 'cache')}/opened/${source.id}/audio`;
    await phone.services.files.write(path, new Uint8Array(2_000_000));
    await phone.launch({ account, url: '/settings' });

    await screen.findAllByText('2 MB');
    await pressButton('Clear downloads');
    await pressButton('Clear from this phone');

    await screen.findByText('Downloads cleared');
    expect(await phone.services.files.getSize(path)).toBeNull();
  });
});

describe('notifications', () => {
  async function turnOnNotifications() {
    fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', true);
  }

  test('are not requested at launch', async () => {
    await openScreen('/settings');
    await screen.findByText(account.email);
    expect(phone.services.notifications.requestCount).toBe(0);
  });

  test('are requested at the first Add only', async () => {
    const { notifications, microphone } = phone.services;
    // After a first refusal, Android still allows the dialog.
    notifications.answer = 'requestable';
    await openScreen('/');
    await screen.findByText('Add your first video or recording');
    await phone.setOnline(false);

    for (const recordingCount of [1, 2]) {
      await pressButton('Record');
      await screen.findByRole('button', { name: 'Stop' });
      await act(() => microphone.capture(2000));
      await pressButton('Stop');
      await pressButton('Save and create notes');
      await waitFor(() => expect(screen.getAllByText(/Uploads when/).length).toBe(recordingCount));
    }

    expect(notifications.requestCount).toBe(1);
  });

  test('register the phone once they are permitted', async () => {
    await openScreen('/settings');
    await turnOnNotifications();
    await waitFor(async () => expect(await countPushDevices()).toBe(1));
  });

  test('lead to the system settings when they are blocked', async () => {
    phone.services.notifications.permission = 'blocked';
    await openScreen('/settings');
    await screen.findByText("Turned off in your phone's settings");

    await turnOnNotifications();

    expect(phone.services.notifications.settingsOpenCount).toBe(1);
  });

  test('open their source when tapped', async () => {
    await openScreen('/settings');
    const { source } = await backend.seedSource(account.userId, ['Hello.'], { title: 'Tides' });
    await screen.findByText(account.email);

    act(() => phone.services.notifications.tapNotification(source.id));

    expect(await screen.findByRole('heading', { name: 'Tides' })).toBeOnTheScreen();
  });

  describe('at sign-out', () => {
    beforeEach(async () => {
      phone.services.notifications.permission = 'granted';
      await openScreen('/settings');
      await waitFor(async () => expect(await countPushDevices()).toBe(1));
    });

    async function signOut() {
      await pressButton('Sign out');
      await pressButton('Sign out of this phone');
      await screen.findByLabelText('Email address');
    }

    test('the server deletes the token', async () => {
      await signOut();
      expect(await countPushDevices()).toBe(0);
    });

    test('an offline phone invalidates the token', async () => {
      await phone.setOnline(false);
      await signOut();
      expect(phone.services.notifications.token).toBeNull();
    });
  });
});

describe('the paywall', () => {
  test('says how many minutes are missing', async () => {
    await openScreen('/paywall?reason=quota_exceeded&minutes=10', { minutesUsedThisMonth: 115 });
    expect(await screen.findByText(/needs 10 minutes, and you have 5 left/)).toBeOnTheScreen();
  });

  test('buys the selected plan', async () => {
    await openScreen('/paywall');

    fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
    await pressButton('Get Pro for $9.99 a month');

    await screen.findByText('Welcome to Pro');
    expect(await backend.readCollection(`users/${account.userId}/entitlements`)).toMatchObject([
      { product: 'pro.monthly', active: true },
    ]);
  });

  test.each([
    ['cancelled', /Purchase cancelled/],
    ['failed', /didn't go through/],
  ])('changes nothing after a %s purchase', async (purchaseOutcome, message) => {
    phone.services.storeBilling.purchaseOutcome = purchaseOutcome;
    await openScreen('/paywall');

    await pressButton(YEARLY_BUTTON);

    await screen.findByText(message);
    expect((await readUser()).plan).toBe('free');
  });

  test('finishes through Restore a purchase that did not reach the server', async () => {
    await openScreen('/paywall');
    await screen.findByText(YEARLY_BUTTON);
    const post = jest.spyOn(axios, 'post').mockRejectedValue(new Error('Network Error'));
    await pressButton(YEARLY_BUTTON);
    await screen.findByText(/Tap Restore to finish/);
    post.mockRestore();

    await pressButton('Restore');

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
  });

  test('restores nothing from a revoked subscription', async () => {
    phone.services.storeBilling.grantPro('pro.yearly');
    phone.services.storeBilling.revokePro();
    await openScreen('/paywall');

    await pressButton('Restore');

    expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
  });

  test('sells nothing to a Pro account', async () => {
    await openScreen('/paywall', { plan: 'pro' });
    await screen.findByText('You have Pro');
    expect(screen.queryByText(YEARLY_BUTTON)).toBeNull();
  });

  test('shows cached plans offline, with purchase disabled', async () => {
    await openScreen('/paywall');
    await waitForCacheFile('billingPlans.json');
    await phone.quit();
    await phone.setOnline(false);
    phone.services.storeBilling.plans = [];

    await phone.launch({ url: '/paywall' });

    expect(await screen.findByRole('button', { name: YEARLY_BUTTON })).toBeDisabled();
  });

  test('says when the store is unavailable', async () => {
    phone.services.storeBilling.plans = [];
    await openScreen('/paywall');
    expect(await screen.findByText("The store isn't available")).toBeOnTheScreen();
  });
});

test('acceptance 9: in airplane mode a ready source shows its summary and transcript, and Chat is disabled', async () => {
  account = await createTestAccount();
  const fixture = buildSource(account.userId, ['The moon pulls the sea.'], { title: 'Tides' });
  const summary = {
    sourceId: fixture.source.id,
    overview: 'Why the sea rises twice a day.',
    keyPoints: [],
    insights: [],
    actionItems: [],
    lang: 'en',
    generator: 'extractive',
    generatedAt: 0,
  };
  fixture.content.notes = { summary, sections: [], mindNodes: [] };
  await backend.saveSource(fixture);
  // The source is never opened online: the Library's prefetch alone must cache it.
  await phone.launch({ account });
  await waitForCacheFile(`content/${fixture.source.id}.json`);
  await phone.quit();
  await phone.setOnline(false);
  jest.spyOn(axios, 'post').mockRejectedValue(new Error('Network Error'));
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await phone.launch();
  fireEvent.press(await screen.findByText('Tides'));

  expect(await screen.findByText(summary.overview)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: /Transcript/ }));
  expect(await screen.findByText('The moon pulls the sea.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: "Ask. You're offline" })).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
