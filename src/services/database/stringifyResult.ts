import type { MaterialPlan, Result } from '../../types';
import type { TimeSlicer } from '../TimeSlicer';

/** The JSON of `fields`, which must not be empty, and of one more field that is already JSON. */
function stringifyWithField(fields: object, name: string, valueJson: string): string {
  return `${JSON.stringify(fields).slice(0, -1)},"${name}":${valueJson}}`;
}

async function stringifyMaterialPlan(
  { plan: { layouts, ...planFields }, ...fields }: MaterialPlan,
  slicer: TimeSlicer,
): Promise<string> {
  const layoutJsons = await slicer.mapItems(layouts, layout => JSON.stringify(layout));
  const planJson = stringifyWithField(planFields, 'layouts', `[${layoutJsons.join(',')}]`);
  await slicer.yieldIfDue();
  return stringifyWithField(fields, 'plan', planJson);
}

/** `JSON.stringify(result)` but for the order of the keys, built one layout at a time. */
export async function stringifyResult(
  { materialPlans, ...fields }: Result,
  slicer: TimeSlicer,
): Promise<string> {
  const planJsons: string[] = [];
  for (const materialPlan of materialPlans) {
    planJsons.push(await stringifyMaterialPlan(materialPlan, slicer));
  }
  await slicer.yieldIfDue();
  return stringifyWithField(fields, 'materialPlans', `[${planJsons.join(',')}]`);
}
