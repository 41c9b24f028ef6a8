import type { Page } from '@playwright/test';

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}
