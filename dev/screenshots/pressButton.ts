import type { Page } from 'playwright-core';

/** Clicks the last button with exactly this name; earlier ones belong to covered screens. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
