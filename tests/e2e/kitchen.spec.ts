import { readPdfPages } from '../support/readPdfPages';
import {
  createProject,
  getButton,
  getVisibleText,
  tapButton,
  tapDialogButton,
  waitForPlan,
} from './flows/project';
import { openCutSteps } from './flows/saw';
import { captureSharedFile, expect, setClipboard, test } from './support';

const KITCHEN_LIST = `Name;Length;Width;Qty;Material;Thickness
Base side;720;560;20;Melamine;18
Base bottom;564;560;10;Melamine;18
Base shelf;562;500;10;Melamine;18
Rail;564;100;20;Melamine;18
Wall side;720;300;20;Melamine;18
Wall top;564;300;20;Melamine;18
Wall shelf;562;280;20;Melamine;18
Drawer side;500;140;24;Melamine;18
Door;716;296;24;Oak veneer;19
Drawer front;596;176;12;Oak veneer;19
Back;718;598;20;Hardboard;3`;
const MATERIAL_COUNT = 3;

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
    await tapButton(page, /^Add \d+ parts$/);
    await tapButton(page, 'Optimize');
    for (const material of ['Melamine', 'Oak veneer', 'Hardboard']) {
      const sizeMenu = page.getByRole('dialog', { name: `Stock for ${material}` });
      await getButton(sizeMenu, '2440 × 1220 mm').tap();
    }
    await waitForPlan(page);
  });

  await test.step('shopping list', async () => {
    await tapButton(page, 'Shopping list');
    await expect(getVisibleText(page, 'Add prices to see a total.')).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('labels', async () => {
    await tapButton(page, 'Part labels');
    const firstLabelSheet = getButton(page.getByRole('dialog'), /^Avery/).first();
    const { bytes } = await captureSharedFile(page, () => firstLabelSheet.tap());
    expect(readPdfPages(bytes).join(' ').match(/#\d+/g)).toHaveLength(200);
  });

  await test.step('cutting and a recut', async () => {
    await openCutSteps(page);
    await tapButton(page, 'Done, next cut');
    // The first step whose result is a part, which has a number.
    await getButton(page, /^\d+\. .* #\d+/)
      .first()
      .tap();
    await getButton(page, /^Spoiled a piece/)
      .first()
      .tap();
    await tapDialogButton(page, /^Mark .* as spoiled/);
    await expect(getVisibleText(page, /^Recut added as Layout/)).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await expect(getVisibleText(page, 'Spoiled and recut')).toBeVisible();
    await expect(getButton(page, 'Continue cutting')).toBeVisible();
  });

  await test.step('saved offcuts', async () => {
    for (let savedCount = 1; savedCount <= MATERIAL_COUNT; savedCount++) {
      await getButton(page, /^Save \d+ offcuts? to the rack$/)
        .first()
        .tap();
      await expect(getButton(page, 'Undo saving offcuts')).toHaveCount(savedCount);
    }
    await tapButton(page, 'Back');
    await tapButton(page, 'Offcut rack');
    await expect(page.getByRole('heading', { name: /^Melamine/ })).toBeVisible();
  });
});
