import type { ImportPlan } from '../../services/import';
import type { Parsed } from '../../types';
import { decodeUtf8 } from '../../utils/decodeUtf8';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_MEGABYTES } from '../../utils/limits';
import { acceptValue, rejectValue } from '../../utils/parsed';
import {
  createBandType,
  createMaterial,
  deleteBandType,
  deleteMaterial,
} from '../materials/materialThunks';
import { addParts, deleteParts } from '../parts/partThunks';
import type { AppThunk } from '../types';

/** Everything that one import created. */
interface ImportReceipt {
  projectId: string;
  partIds: string[];
  materialIds: string[];
  bandTypeIds: string[];
}

export function readClipboardList(): AppThunk<Promise<Parsed<string>>> {
  return async (_dispatch, _getState, { readClipboard }) => {
    const text = await readClipboard();
    if (text.length > MAX_IMPORT_BYTE_COUNT) {
      return rejectValue(`The copied text is over ${MAX_IMPORT_MEGABYTES} MB. Copy fewer rows.`);
    }
    return text.trim() === ''
      ? rejectValue('The clipboard is empty. Copy the rows in your spreadsheet, then tap Paste.')
      : acceptValue(text);
  };
}

/** Resolves with null when the user cancels the picker. */
export function pickListFile(): AppThunk<Promise<Parsed<string> | null>> {
  return async (_dispatch, _getState, { pickFile }) => {
    const file = await pickFile('csv', MAX_IMPORT_BYTE_COUNT);
    if (file.status === 'cancelled') {
      return null;
    }
    if (file.status === 'too-large') {
      return rejectValue(
        `This file is over ${MAX_IMPORT_MEGABYTES} MB. Save only the parts list as CSV and try again.`,
      );
    }
    const text = decodeUtf8(file.base64);
    return text === null
      ? rejectValue(
          'This file is not UTF-8 text. Save it as “CSV UTF-8”, or copy and paste the rows.',
        )
      : acceptValue(text);
  };
}

/** Removes what an import added. A material or band type that has gained another use stays. */
export function undoImport(receipt: ImportReceipt): AppThunk {
  return dispatch => {
    dispatch(deleteParts(receipt.projectId, receipt.partIds));
    receipt.materialIds.forEach(id => dispatch(deleteMaterial(id)));
    receipt.bandTypeIds.forEach(id => dispatch(deleteBandType(id)));
  };
}

/** Adds the plan's materials, band types and parts, or nothing. Autosave commits them together. */
export function importParts(projectId: string, plan: ImportPlan): AppThunk<Parsed<ImportReceipt>> {
  return dispatch => {
    const materialIds = new Map(
      plan.newMaterials.map(({ id, ...values }) => [id, dispatch(createMaterial(values)).id]),
    );
    const bandTypeIds = new Map(
      plan.newBandTypes.map(({ id, ...values }) => [id, dispatch(createBandType(values)).id]),
    );
    const partValues = plan.parts.map(part => ({
      ...part,
      materialId: materialIds.get(part.materialId) ?? part.materialId,
      bands: part.bands.map(({ edge, bandTypeId }) => ({
        edge,
        bandTypeId: bandTypeId && (bandTypeIds.get(bandTypeId) ?? bandTypeId),
      })),
    }));
    const parts = dispatch(addParts(projectId, partValues));
    const receipt = {
      projectId,
      partIds: parts.isValid ? parts.value.map(part => part.id) : [],
      materialIds: Array.from(materialIds.values()),
      bandTypeIds: Array.from(bandTypeIds.values()),
    };
    if (!parts.isValid) {
      dispatch(undoImport(receipt));
      return parts;
    }
    return acceptValue(receipt);
  };
}
