import { sumBy } from '../../src/utils/collections';
import { readPdfPages } from '../support/readPdfPages';
import {
  createProject,
  fillFields,
  getButton,
  getVisibleText,
  openProject,
  restartApp,
  showTab,
  tapButton,
  waitForPlan,
} from './flows/project';
import { getOffcutDeleteButtons } from './flows/rack';
import { getSummary } from './flows/results';
import { getStepCheckbox, openCutSteps } from './flows/saw';
import { captureSharedFile, expect, setClipboard, test } from './support';

/** As copied from a spreadsheet, with its title. */
const KITCHEN_LIST = `Kitchen, Mill Lane
Part|Length|Width|Qty|Material|Thickness|Edging|Edging type
Base side|720|560|20|White melamine|18|1L|White ABS
Base bottom|564|560|10|White melamine|18|1L|White ABS
Base shelf|562|500|10|White melamine|18|1L|White ABS
Rail|564|100|20|White melamine|18||
Wall side|720|300|20|White melamine|18|1L 2W|White ABS
Wall top|564|300|20|White melamine|18|1L|White ABS
Wall shelf|562|280|20|White melamine|18|1L|White ABS
Drawer side|500|140|24|White melamine|18|1L|White ABS
Door|716|296|24|Oak veneer|19|all|Oak 2mm
Drawer front|596|176|12|Oak veneer|19|all|Oak 2mm
Back|718|598|20|Hardboard|3||`.replaceAll('|', '\t');
const MATERIALS = ['White melamine', 'Oak veneer', 'Hardboard'];

test.use({ viewport: { width: 390, height: 2000 } });

test('a 200-part kitchen goes from paste to shopping, labels, cutting, a recut and the rack', async ({
  page,
}) => {
  test.slow();
  await test.step('paste and optimize', async () => {
    await page.goto('/');
    await createProject(page, 'Kitchen');
    await setClipboard(page, KITCHEN_LIST);
    await tapButton(page, 'Paste');
    await expect(getVisibleText(page, 'White ABS has no thickness')).toBeVisible();
    await tapButton(page, 'Add 11 rows (200 parts)');
    await tapButton(page, 'Optimize');
    for (const material of MATERIALS) {
      const sizeMenu = page.getByRole('dialog', { name: `Stock for ${material}` });
      await getButton(sizeMenu, '2440 × 1220 mm').tap();
    }
    await waitForPlan(page);
    await expect(getSummary(page, 'Oak veneer').getByRole('heading')).toHaveText('3 sheets');
  });

  await test.step('shopping list', async () => {
    await tapButton(page, 'Shopping list');
    await tapButton(page, /^3 sheets.*Oak veneer/);
    await fillFields(page, { 'Price per sheet': 80 });
    await tapButton(page, 'Save');
    const { bytes } = await captureSharedFile(page, () => tapButton(page, 'Share list'));
    expect(bytes.toString()).toMatch(
      /89\.86 m of White ABS.*69\.98 m of Oak 2mm.*Subtotal: £240\.00/s,
    );
    await tapButton(page, 'Back');
  });

  await test.step('labels', async () => {
    await tapButton(page, 'Part labels');
    const firstLabelSheet = getButton(page.getByRole('dialog'), /^Avery/).first();
    const { bytes } = await captureSharedFile(page, () => firstLabelSheet.tap());
    const labelText = readPdfPages(bytes).join(' ');
    expect(labelText.match(/#\d+/g)).toHaveLength(200);
    expect(labelText.match(/712 × 292/g)).toHaveLength(24);
  });

  await test.step('cutting and a recut', async () => {
    await openCutSteps(page);
    const spoiledButton = getButton(page, /^Spoiled a piece/);
    // Only the current step has this button, and only if it frees a part.
    for (let stepNumber = 1; stepNumber === 1 || !(await spoiledButton.isVisible()); stepNumber++) {
      await tapButton(page, 'Done, next cut');
      await expect(getStepCheckbox(page, stepNumber)).toBeChecked();
    }
    await spoiledButton.tap();
    await getButton(page.getByRole('dialog'), /^Mark .* as spoiled/)
      .first()
      .tap();
    await expect(getVisibleText(page, /^Recut added as Layout/)).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await expect(getVisibleText(page, 'Spoiled and recut')).toBeVisible();
  });

  await test.step('saved offcuts', async () => {
    const saveButtons = getButton(page, /^Save \d+ offcuts? to the rack$/);
    const labels = await saveButtons.allInnerTexts();
    for (let savedCount = 1; savedCount <= labels.length; savedCount++) {
      await saveButtons.first().tap();
      await expect(getButton(page, 'Undo saving offcuts')).toHaveCount(savedCount);
    }
    const offcutCount = sumBy(labels, label => Number(/\d+/.exec(label)));
    await restartApp(page);
    await tapButton(page, 'Offcut rack');
    await expect(getOffcutDeleteButtons(page)).toHaveCount(offcutCount);
  });

  await test.step('the plan is as it was left', async () => {
    await tapButton(page, 'Back');
    await openProject(page, 'Kitchen');
    await showTab(page, 'Results');
    await expect(getButton(page, 'Continue cutting')).toBeVisible();
    await expect(getButton(page, 'Undo saving offcuts').first()).toBeVisible();
  });
});
