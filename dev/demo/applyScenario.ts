import type { Services } from '../../src/services/types';
import { emulateFontScale } from './emulateFontScale';
import { FAULTS } from './faults';
import { generateProjects } from './generateProjects';
import { seedDatabase } from './seedDatabase';
import type { DemoProject } from './types';
import { CABINETS_PROJECT, WORKSHOP_PROJECTS } from './workshopProjects';

const DEMOS: Record<string, (query: URLSearchParams) => DemoProject[]> = {
  workshop: () => WORKSHOP_PROJECTS,
  cabinets: () => [CABINETS_PROJECT],
  generated: query =>
    generateProjects({
      projectCount: Number(query.get('projects') ?? 20),
      rowCount: Number(query.get('rows') ?? 200),
      planCount: Number(query.get('plans') ?? 1),
      unplannedRowCount: Number(query.get('unplannedRows') ?? query.get('rows') ?? 200),
    }),
};

function getEntry<Entry>(entries: Record<string, Entry>, name: string): Entry {
  if (name in entries) return entries[name];
  throw new Error(`"${name}" is not one of: ${Object.keys(entries).join(', ')}`);
}

/**
 * Applies the preview's query parameters, and returns the services to run the app with.
 * - `demo=workshop`, `demo=cabinets` or `demo=generated&projects=20&rows=200&plans=1`, fills an empty database.
 * - `fault=NAME` injects one of `FAULTS`.
 * - `fontScale=2` enlarges text.
 */
export async function applyScenario(services: Services, query: URLSearchParams): Promise<Services> {
  const { demo, fault, fontScale } = Object.fromEntries(query);
  if (demo) await seedDatabase(services, () => getEntry(DEMOS, demo)(query));
  if (fontScale) emulateFontScale(Number(fontScale));
  return fault ? { ...services, ...getEntry(FAULTS, fault)(services) } : services;
}
