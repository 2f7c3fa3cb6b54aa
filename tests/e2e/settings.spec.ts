import {
  addStock,
  chooseOption,
  createProject,
  getButton,
  getField,
  getVisibleText,
  openProject,
  restartApp,
  setSawSettings,
  showTab,
  tapButton,
} from './flows/project';
import { expect, test } from './support';

test.beforeEach(({ page }) => page.goto('/'));

test.describe('project settings', () => {
  test.beforeEach(({ page }) => createProject(page));

  test('a kerf survives a restart straight after it is typed', async ({ page }) => {
    await setSawSettings(page, { Kerf: 2.4 });
    await restartApp(page);
    await openProject(page);
    await showTab(page, 'Settings');
    await expect(getField(page, 'Kerf')).toHaveValue('2.4');
  });

  test('an invalid kerf leaves the earlier value, not the digits typed so far', async ({
    page,
  }) => {
    await setSawSettings(page, { Kerf: '' });
    await page.keyboard.type('25');
    await expect(page.getByRole('alert')).toHaveText('Must be at most 20 mm. It stays at 3 mm.');
  });

  test('another currency keeps the figure of a price', async ({ page }) => {
    await addStock(page, { length: 2440, width: 1220, price: '68' });
    await showTab(page, 'Settings');
    await tapButton(page, 'Currency: GBP');
    await chooseOption(page, 'EUR');
    await showTab(page, 'Stock');
    await expect(getButton(page, /2440 × 1220 mm.*€68\.00/)).toBeVisible();
  });
});

test.describe('app settings', () => {
  test.beforeEach(({ page }) => tapButton(page, 'App settings'));

  test('the dark theme survives a restart', async ({ page }) => {
    await chooseOption(page, 'Dark');
    await restartApp(page);
    await expect(page.getByText('No projects yet')).toHaveCSS('color', 'rgb(244, 239, 231)');
  });

  test('the system theme follows the device', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    const heading = page.getByRole('heading', { name: 'App settings' });
    await expect(heading).toHaveCSS('color', 'rgb(244, 239, 231)');
  });

  test('a new project takes the default units, with a 1/8" kerf for inches', async ({ page }) => {
    await chooseOption(page, 'Inches 1/16');
    await tapButton(page, 'Back');
    await createProject(page);
    await showTab(page, 'Settings');
    await expect(getField(page, 'Kerf')).toHaveValue('1/8');
  });

  test('About gives the safety notice', async ({ page }) => {
    await tapButton(page, /^About and safety/);
    await expect(getVisibleText(page, /planning aid/)).toBeVisible();
  });
});
