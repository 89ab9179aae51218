import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a row of an action sheet, and waits until the sheet has closed and its action has run. */
export async function chooseAction(label) {
  const row = (await screen.findAllByText(label)).at(-1);
  fireEvent.press(row);
  await waitFor(() => expect(screen.queryAllByText(label).includes(row)).toBe(false));
}
