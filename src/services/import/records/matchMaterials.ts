import type { Material, MaterialKind } from '../../../types';
import { isLengthStatedInName } from '../../../utils/length';
import { isSameMaterial, type MaterialValues } from '../../../utils/materials';
import { isSizeText } from '../cells/sizeCells';
import type { ImportedPart } from '../types';

/** The rows that have one material name, thickness and kind. */
export interface MaterialGroup {
  key: string;
  /** Null for rows without a material. */
  name: string | null;
  kind: MaterialKind;
  thicknessMm: number | null;
  rowCount: number;
  material: Material;
  isNew: boolean;
}

/** By group key: an existing material, or a name to match or create in place of the list's own. */
export type MaterialChoices = Record<string, { materialId: string } | { name: string }>;

export interface MaterialLibrary {
  materials: Material[];
  /** The materials that the project already has parts or stock of. */
  usedMaterialIds: string[];
}

/** Exports round a thickness: 18 mm becomes 0.71". */
const THICKNESS_TOLERANCE_MM = 0.06;
const DEFAULT_NAMES: Record<MaterialKind, string> = {
  sheet: 'Sheet material',
  linear: 'Linear material',
};
const GRAINLESS_NAME =
  /^(?:(?:white|clear|plain|raw|mr|mm|[^a-z])*(?:mdf|hdf|mfc|melamine|hardboard|chipboard|particle ?board|glass|acrylic))+(?:white|clear|mm|in|[^a-z])*$/i;

function getKind(part: ImportedPart): MaterialKind {
  return part.widthMm === null ? 'linear' : 'sheet';
}

export function getGroupKey(part: ImportedPart): string {
  return `${getKind(part)} ${part.thicknessMm} ${part.materialName?.toLowerCase() ?? ''}`;
}

function hasThickness({ name, thicknessMm }: Material, expectedMm: number): boolean {
  return thicknessMm === null
    ? isLengthStatedInName(name, expectedMm)
    : Math.abs(thicknessMm - expectedMm) <= THICKNESS_TOLERANCE_MM;
}

/** Whether `name` is the material's name with its thickness added, as in "18mm Birch plywood". */
function isNameWithThickness(name: string, material: Material): boolean {
  const materialName = material.name.toLowerCase();
  if (material.thicknessMm === null || !name.includes(materialName)) {
    return false;
  }
  const remainder = name.replace(materialName, '').replace(/^[\s·,(-]+|[\s·,)-]+$/g, '');
  return isSizeText(remainder) && isLengthStatedInName(remainder, material.thicknessMm);
}

function getOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** A name without a thickness matches only if the library or the project leaves one candidate. */
function findNamedMaterial(
  values: MaterialValues,
  { materials, usedMaterialIds }: MaterialLibrary,
): Material | undefined {
  const name = values.name.toLowerCase();
  const { thicknessMm } = values;
  const candidates = materials.filter(
    material =>
      material.kind === values.kind &&
      (material.name.toLowerCase() === name || isNameWithThickness(name, material)) &&
      (thicknessMm === null || hasThickness(material, thicknessMm)),
  );
  return (
    candidates.find(material => isSameMaterial(material, values)) ??
    getOnlyItem(candidates) ??
    getOnlyItem(candidates.filter(material => usedMaterialIds.includes(material.id)))
  );
}

function findProjectMaterial(part: ImportedPart, library: MaterialLibrary): Material | undefined {
  return library.usedMaterialIds
    .flatMap(id => library.materials.filter(material => material.id === id))
    .find(
      material =>
        material.kind === getKind(part) &&
        (part.thicknessMm === null || hasThickness(material, part.thicknessMm)),
    );
}

function buildMaterialValues(name: string, parts: ImportedPart[]): MaterialValues {
  const kind = getKind(parts[0]);
  // When in doubt a sheet has grain: that can cost material, but never spoils a part.
  const hasGrain =
    parts.some(part => part.grain === 'fixed') ||
    (parts.some(part => part.grain === null) && !GRAINLESS_NAME.test(name));
  return {
    name,
    kind,
    thicknessMm: parts[0].thicknessMm,
    hasGrain: kind === 'sheet' && hasGrain,
    kerfMm: null,
    trimMm: null,
  };
}

/** Gives each group a material. A new material has a provisional id. */
export function matchMaterials(
  partsByKey: Map<string, ImportedPart[]>,
  library: MaterialLibrary,
  choices: MaterialChoices,
): MaterialGroup[] {
  const newMaterials: Material[] = [];

  function findOrDraftMaterial(values: MaterialValues): Material {
    const material =
      findNamedMaterial(values, library) ??
      newMaterials.find(draft => draft.kind === values.kind && isSameMaterial(draft, values));
    if (material) {
      return material;
    }
    const draft = { ...values, id: `new-material-${newMaterials.length}` };
    newMaterials.push(draft);
    return draft;
  }

  function chooseMaterial(key: string, parts: ImportedPart[]): Material {
    const choice = choices[key] ?? { name: parts[0].materialName };
    const name = 'name' in choice ? choice.name : null;
    const pickedMaterial =
      'materialId' in choice
        ? library.materials.find(material => material.id === choice.materialId)
        : undefined;
    return (
      pickedMaterial ??
      (name === null ? findProjectMaterial(parts[0], library) : undefined) ??
      findOrDraftMaterial(buildMaterialValues(name ?? DEFAULT_NAMES[getKind(parts[0])], parts))
    );
  }

  return Array.from(partsByKey, ([key, parts]) => {
    const material = chooseMaterial(key, parts);
    return {
      key,
      name: parts[0].materialName,
      kind: material.kind,
      thicknessMm: parts[0].thicknessMm,
      rowCount: parts.length,
      material,
      isNew: newMaterials.includes(material),
    };
  });
}
