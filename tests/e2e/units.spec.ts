import {
  addPart,
  chooseMaterial,
  chooseOption,
  createProject,
  fillFields,
  getField,
  getPartRows,
  showTab,
  tapButton,
} from './flows/project';
import { expect, test } from './support';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test.beforeEach(async ({ page }) => {
    await tapButton(page, 'Add part');
    await chooseMaterial(page, 'Plywood');
    await fillFields(page, { Width: 10, Length: 23 });
  });

  test('23 and ¼ shows as 23-1/4" and is stored as 590.55 mm', async ({ page }) => {
    await tapButton(page, 'One quarter');
    await tapButton(page, 'Save');
    await expect(getPartRows(page)).toHaveText([/23-\u20601\/\u20604" × 10"/]);
    await showTab(page, 'Settings');
    await chooseOption(page, 'Millimetres');
    await showTab(page, 'Parts');
    await expect(getPartRows(page)).toHaveText([/590\.55 × 254\smm/]);
  });

  test('the separator and /16 keys type sixteenths', async ({ page }) => {
    await tapButton(page, 'Fraction separator');
    await page.keyboard.type('5');
    await tapButton(page, 'Sixteenths');
    await expect(getField(page, 'Length')).toHaveValue('23-5/16');
  });

  test('the mm key overrides the project’s unit', async ({ page }) => {
    await fillFields(page, { Length: 508 });
    await tapButton(page, 'In millimetres');
    await tapButton(page, 'Save');
    await expect(getPartRows(page)).toHaveText([/20" × 10"/]);
  });
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('sizes are typed and shown with a decimal comma', async ({ page }) => {
    await addPart(page, { length: '562,5', width: 300 });
    await expect(getPartRows(page)).toHaveText([/562,5 × 300\smm/]);
  });
});
