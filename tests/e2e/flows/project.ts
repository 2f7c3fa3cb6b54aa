import { expect, type Locator, type Page } from '@playwright/test';

const SOLVER_TIMEOUT_MS = 45_000;

/** Finds a button by its whole label, or by a pattern. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens lower in the stack stay in the document, so this matches visible text only. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getPartRows(page: Page): Locator {
  return page.getByRole('button', { name: /^#\d+.*, quantity \d+/ });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).tap();
}

export async function tapDialogButton(page: Page, name: string | RegExp) {
  await getButton(page.getByRole('dialog'), name).tap();
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

export async function showTab(page: Page, name: 'Parts' | 'Stock' | 'Settings' | 'Results') {
  await page.getByRole('tab', { name }).tap();
}

/** Starts on the Projects list, and ends on the new project's Parts tab. */
export async function createProject(page: Page, name = 'Cabinet') {
  await tapButton(page, /^(Create|New) project$/);
  await getField(page, 'Project name').fill(name);
  await tapDialogButton(page, 'Create');
  await expect(getVisibleText(page, 'No parts yet')).toBeVisible();
}

/** Starts on the Projects list. */
export async function openProject(page: Page, name = 'Cabinet') {
  await page.getByRole('button').getByText(name, { exact: true }).tap();
  await expect(page.getByRole('tab', { name: 'Parts' })).toBeVisible();
}

/** Reloads the app, which opens on the Projects list. */
export async function restartApp(page: Page) {
  await page.reload();
  await expect(getButton(page, 'App settings')).toBeVisible();
}

/** Chooses an existing or common material by the start of its name, in a part or stock form. */
export async function chooseMaterial(page: Page, name: string) {
  await tapButton(page, /^Material: /);
  const options = page.getByRole('dialog').getByRole('radio');
  await options
    .filter({ hasText: new RegExp(`^${name}`) })
    .first()
    .tap();
}

/** Without `name`, keeps the form's material, or takes plywood if it has none. */
async function ensureMaterial(page: Page, name?: string) {
  await expect(getButton(page, /^Material: /)).toBeVisible();
  const isEmpty = await getButton(page, 'Material: Choose a material').isVisible();
  if (name !== undefined || isEmpty) await chooseMaterial(page, name ?? 'Plywood');
}

/** Fills the fields named by the keys of `values`, skipping undefined ones. */
export async function fillFields(page: Page, values: Record<string, string | number | undefined>) {
  for (const [label, value] of Object.entries(values)) {
    if (value !== undefined) await getField(page, label).fill(String(value));
  }
}

export interface PartEntry {
  name?: string;
  length: number | string;
  width?: number | string;
  quantity?: number;
  material?: string;
  grain?: 'Fixed along length' | 'Free to rotate';
  bands?: ('L1' | 'L2' | 'W1' | 'W2')[];
  /** Creates a band type for all of `bands`. */
  newBandType?: { name: string; thickness?: number; price?: string };
}

export async function addPart(page: Page, part: PartEntry) {
  await showTab(page, 'Parts');
  await tapButton(page, 'Add part');
  await ensureMaterial(page, part.material);
  await fillFields(page, {
    Name: part.name,
    Quantity: part.quantity,
    Length: part.length,
    Width: part.width,
  });
  if (part.grain) await chooseOption(page, part.grain);
  for (const edge of part.bands ?? []) {
    await page.getByRole('checkbox', { name: `Band ${edge}` }).tap();
  }
  if (part.newBandType) {
    const { name, thickness, price } = part.newBandType;
    await tapButton(page, /^Band type: /);
    await tapDialogButton(page, 'New band type');
    await expect(getField(page, 'Price per metre')).toBeVisible();
    await fillFields(page, { Name: name, Thickness: thickness, 'Price per metre': price });
    await tapButton(page, 'Save');
    await expect(getButton(page, new RegExp(`^Band type: ${name}`))).toBeVisible();
  }
  await tapButton(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Parts' })).toBeVisible();
}

export interface StockEntry {
  length: number | string;
  /** Omitted for a linear material. */
  width?: number | string;
  material?: string;
  grain?: 'Along length' | 'Along width' | 'None';
  count?: number;
  price?: string;
}

export async function addStock(page: Page, stock: StockEntry) {
  await showTab(page, 'Stock');
  await tapButton(page, 'Add stock');
  await ensureMaterial(page, stock.material);
  if (stock.grain) await chooseOption(page, stock.grain);
  if (stock.count !== undefined) await chooseOption(page, 'A set number');
  await fillFields(page, {
    Length: stock.length,
    Width: stock.width,
    Count: stock.count,
    [stock.width === undefined ? 'Price per length' : 'Price per sheet']: stock.price,
  });
  await tapButton(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Stock' })).toBeVisible();
}

/** Opens the app, and enters a new project. Ends on its Stock tab. */
export async function enterProject(page: Page, parts: PartEntry[], stock: StockEntry) {
  await page.goto('/');
  await createProject(page);
  for (const part of parts) await addPart(page, part);
  await addStock(page, stock);
}

/** For example `{ Kerf: 3, 'Edge trim': 10 }`. Ends on the Settings tab. */
export async function setSawSettings(page: Page, values: Record<string, string | number>) {
  await showTab(page, 'Settings');
  await fillFields(page, values);
}

/** Taps Optimize, and waits for the plan in Results. Every material must have stock. */
export async function optimize(page: Page) {
  await tapButton(page, 'Optimize');
  await waitForPlan(page);
}

export async function waitForPlan(page: Page) {
  await expect(getButton(page, 'Export PDF')).toBeVisible({ timeout: SOLVER_TIMEOUT_MS });
}
