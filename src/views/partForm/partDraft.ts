import type {
  BandType,
  EdgeBand,
  LengthFormat,
  Material,
  Part,
  PartGrain,
  PartValues,
  Project,
} from '../../types';
import { getSawSize, hasSawSize } from '../../utils/jobs';
import { getDefaultPartGrain } from '../../utils/materials';
import { acceptValue, rejectValue } from '../../utils/parsed';
import { parseName, parseQuantity } from '../../utils/validation';
import type { ParsedFields } from '../components/form/draftFields';
import { createSizeDraft, parseSizeDraft, type SizeDraft } from '../components/form/sizeDraft';
import { parseMaterialChoice } from '../materials/materialDraft';

export interface PartDraft extends SizeDraft {
  name: string;
  quantity: string;
  materialId: string;
  grain: PartGrain;
  bands: EdgeBand[];
}

export interface PartDraftContext {
  /** Undefined for a new part. */
  stored: Part | undefined;
  project: Project;
  materialsById: Record<string, Material | undefined>;
  bandTypesById: Record<string, BandType>;
  format: LengthFormat;
}

export function createPartDraft(
  stored: Part | undefined,
  defaultMaterial: Material | undefined,
  format: LengthFormat,
): PartDraft {
  return {
    ...createSizeDraft(stored, format),
    name: stored?.name ?? '',
    quantity: String(stored?.quantity ?? 1),
    materialId: stored?.materialId ?? defaultMaterial?.id ?? '',
    grain: stored?.grain ?? getDefaultPartGrain(defaultMaterial),
    bands: stored?.bands ?? [],
  };
}

/** Clears a band type that was deleted from its picker while the form was open. */
function resolveBands(draft: PartDraft, context: PartDraftContext): EdgeBand[] {
  if (context.materialsById[draft.materialId]?.kind === 'linear') return [];
  return draft.bands.map(({ edge, bandTypeId }) => ({
    edge,
    bandTypeId: bandTypeId !== null && bandTypeId in context.bandTypesById ? bandTypeId : null,
  }));
}

/** The finished size and saw size of `draft`, or null while its size is invalid. */
export function getDraftSizes(draft: PartDraft, context: PartDraftContext) {
  const { stored, project, materialsById, bandTypesById, format } = context;
  const size = parseSizeDraft(draft, stored, materialsById[draft.materialId], format);
  if (!size.lengthMm.isValid || !size.widthMm.isValid) return null;
  const finished = { lengthMm: size.lengthMm.value, widthMm: size.widthMm.value };
  const bands = resolveBands(draft, context);
  return { ...finished, ...getSawSize({ ...finished, bands }, project, bandTypesById) };
}

export function parsePartDraft(
  draft: PartDraft,
  context: PartDraftContext,
): ParsedFields<PartValues> {
  const material = context.materialsById[draft.materialId];
  const sizes = getDraftSizes(draft, context);
  return {
    name: parseName(draft.name),
    quantity: parseQuantity(draft.quantity),
    ...parseSizeDraft(draft, context.stored, material, context.format),
    materialId: parseMaterialChoice(material),
    grain: acceptValue(draft.grain),
    bands:
      sizes === null || hasSawSize(sizes)
        ? acceptValue(resolveBands(draft, context))
        : rejectValue('The banding is as thick as the part, which leaves nothing to saw'),
  };
}
