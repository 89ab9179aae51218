import { screen } from '@testing-library/react-native';
import { createTestAccount } from './support/testBackend';
import { launchApp } from './support/testPhone';

test('acceptance 1: a new account sees the empty Library with its Add button', async () => {
  await launchApp({ account: await createTestAccount() });

  expect(await screen.findByText('Add your first video or recording')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a link or file' })).toBeEnabled();
});
