import type { Preview } from '../preview';
import type { ScenarioContext } from '../scenario';

async function captureSettings(preview: Preview): Promise<void> {
  const { page } = preview;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await preview.capture('settings-free');
  await preview.captureNarrow('settings-free');

  await preview.setOnline(false);
  await preview.capture('settings-offline');
  await preview.setOnline(true);

  await page.getByText(/^Cuebook \d/).scrollIntoViewIfNeeded();
  await preview.capture('settings-scrolled');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await preview.capture('settings-signOut');
  await page.getByRole('button', { name: 'Cancel' }).click();
}

async function capturePaywall(preview: Preview): Promise<void> {
  const { page } = preview;
  const purchaseButton = page.getByRole('button', { name: /^Get Pro/ });
  await preview.navigate('/paywall?reason=quota_exceeded&minutes=56');
  await purchaseButton.waitFor();
  await preview.capture('paywall-overLimit');
  await preview.goBack();

  await preview.navigate('/paywall');
  await preview.capture('paywall-plans');
  await preview.captureNarrow('paywall-plans');
  await preview.setOnline(false);
  await preview.capture('paywall-offline');
  await preview.setOnline(true);

  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByText('no active subscription').waitFor();
  await preview.capture('paywall-nothingToRestore');

  for (const [purchaseOutcome, message] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', "didn't go through"],
    ['paid', 'Paid until'],
  ] as const) {
    await page.evaluate(
      `cuebookPreview.services.storeBilling.purchaseOutcome = '${purchaseOutcome}'`,
    );
    await purchaseButton.click();
    await page.getByText(message).waitFor();
    await preview.capture(`paywall-${purchaseOutcome}`);
  }
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function captureProAccount(preview: Preview): Promise<void> {
  const { page } = preview;
  await page.getByText('Pro plan ·').scrollIntoViewIfNeeded();
  await preview.capture('settings-pro');
  await preview.navigate('/paywall');
  await preview.capture('paywall-alreadyPro');
  await preview.goBack();

  await preview.navigate('/delete-account');
  await preview.capture('deleteAccount-empty');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await preview.capture('deleteAccount-confirmed');
  await preview.captureNarrow('deleteAccount-confirmed');
}

async function captureStoreProblems(preview: Preview): Promise<void> {
  const { page } = preview;
  await page.getByText('Add your first video or recording').waitFor();
  for (const [state, getPlans, element] of [
    ['loading', 'new Promise(() => {})', page.getByRole('progressbar', { name: 'Loading' })],
    ['error', "Promise.reject(new Error('Store timeout'))", page.getByText('load the prices')],
    ['storeUnavailable', 'Promise.resolve([])', page.getByText("The store isn't available")],
  ] as const) {
    await page.evaluate(`void (cuebookPreview.services.storeBilling.getPlans = () => ${getPlans})`);
    await preview.navigate('/paywall?reason=pro_required&feature=word');
    await element.waitFor();
    await preview.capture(`paywall-${state}`);
    await preview.goBack();
  }
}

export async function captureScreens({
  createAccount,
  openPreview,
}: ScenarioContext): Promise<void> {
  const account = await createAccount({
    minutesUsedThisMonth: 73,
    podcastsUsedThisMonth: 2,
    chatMessagesUsedToday: 6,
    defaultTargetLang: 'es',
  });
  const preview = await openPreview(account);
  await captureSettings(preview);
  await capturePaywall(preview);
  await captureProAccount(preview);

  await captureStoreProblems(await openPreview(await createAccount()));
}
