import {
  addPart,
  createProject,
  getButton,
  getField,
  getPartRows,
  getVisibleText,
  openProject,
  optimize,
  restartApp,
  tapButton,
  tapDialogButton,
} from './flows/project';
import { expect, test } from './support';

test.beforeEach(({ page }) => page.goto('/'));

test('a fresh install is empty, and a new project has no parts', async ({ page }) => {
  await expect(page.getByText('No projects yet')).toBeVisible();
  await createProject(page, 'Cabinet');
  await expect(page.getByRole('heading', { name: 'Cabinet' })).toBeVisible();
  await expect(getVisibleText(page, 'No parts yet')).toBeVisible();
});

test('a project needs a name', async ({ page }) => {
  await tapButton(page, 'Create project');
  await tapDialogButton(page, 'Create');
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
});

test('the sample project optimizes as it is, and its card shows the outcome', async ({ page }) => {
  await tapButton(page, 'Try a sample project');
  await optimize(page);
  await tapButton(page, 'Back');
  await expect(getButton(page, /^Kitchen base run.*43 parts.*Fewest possible/)).toBeVisible();
});

test('a renamed project keeps its name after a restart', async ({ page }) => {
  await createProject(page, 'Cabinet');
  await tapButton(page, 'Project actions');
  await tapDialogButton(page, 'Rename');
  await getField(page, 'Project name').fill('Sideboard');
  await tapDialogButton(page, 'Rename');
  await expect(page.getByRole('heading', { name: 'Sideboard' })).toBeVisible();
  await restartApp(page);
  await expect(getButton(page, 'Actions for Sideboard')).toBeVisible();
});

test('a duplicate has the parts of its source', async ({ page }) => {
  await createProject(page, 'Cabinet');
  await addPart(page, { name: 'Shelf', length: 560, width: 300 });
  await tapButton(page, 'Back');
  await tapButton(page, 'Actions for Cabinet');
  await tapDialogButton(page, 'Duplicate');
  await openProject(page, 'Cabinet (copy)');
  await expect(getPartRows(page)).toHaveText([/Shelf/]);
});

test.describe('deleting a project', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page, 'Cabinet');
    await tapButton(page, 'Project actions');
    await tapDialogButton(page, 'Delete');
  });

  test('does nothing when cancelled', async ({ page }) => {
    await tapDialogButton(page, 'Cancel');
    await expect(page.getByRole('heading', { name: 'Cabinet' })).toBeVisible();
  });

  test('returns to the empty list when confirmed', async ({ page }) => {
    await tapDialogButton(page, 'Delete project');
    await expect(page.getByText('No projects yet')).toBeVisible();
  });
});
