import { expect, type Locator, type Page } from '@playwright/test';
import {
  chooseMaterial,
  chooseOption,
  fillFields,
  getButton,
  tapButton,
  type StockEntry,
} from './project';

/** Each offcut on the rack has one Delete button. */
export function getOffcutDeleteButtons(page: Page): Locator {
  return getButton(page, /^Delete offcut /);
}

/** Starts and ends on the Offcut rack. */
export async function addOffcut(page: Page, offcut: Omit<StockEntry, 'count' | 'price'>) {
  await tapButton(page, 'Add offcut');
  await chooseMaterial(page, offcut.material ?? 'Plywood');
  if (offcut.grain) await chooseOption(page, offcut.grain);
  await fillFields(page, { Length: offcut.length, Width: offcut.width });
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Add offcut')).toBeVisible();
}
