import { randomUUID } from 'node:crypto';
import type { ScenarioContext } from '../scenario';

export async function captureScreens({ openPreview }: ScenarioContext): Promise<void> {
  const preview = await openPreview(null);
  const { page } = preview;
  const submitButton = page.getByRole('button', { name: 'Email me a code' });
  await preview.capture('signIn-empty');
  await preview.captureNarrow('signIn-empty');

  await page.getByLabel('Email address').fill(`name.${randomUUID().slice(0, 4)}@example.com`);
  await page.route('**/sign-in/request-code', (route) => route.abort(), { times: 1 });
  await submitButton.click();
  await page.getByText("Can't reach sign-in, retry").waitFor();
  await preview.capture('signIn-error');

  await submitButton.click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.fill('482');
  await preview.capture('code-typing');

  await codeField.fill('482915');
  await page.getByText('4 tries left').waitFor();
  await preview.capture('code-error');
  await preview.captureNarrow('code-error');

  for (const [index, message] of ['3 tries', '2 tries', '1 try', 'last try'].entries()) {
    await codeField.fill(`48291${index}`);
    await page.getByText(message).waitFor();
  }
  await preview.capture('code-locked');
}
