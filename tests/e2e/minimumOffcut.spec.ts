import { fillFields, openProject, showTab, tapButton, waitForPlan } from './flows/project';
import { getSummary } from './flows/results';
import { planProject } from './flows/saw';
import { expect, test } from './support';

test('a larger minimum size turns an offcut into waste, and the plan stays current', async ({
  page,
}) => {
  await planProject(page, [{ length: 2440, width: 700 }]);
  await tapButton(page, 'Back');
  await tapButton(page, 'App settings');
  await fillFields(page, { 'Sheet length': 600, 'Sheet width': 600 });
  await tapButton(page, 'Back');
  await openProject(page);
  await showTab(page, 'Results');
  await waitForPlan(page);
  await expect(getSummary(page)).toContainText('OffcutsNone');
});
