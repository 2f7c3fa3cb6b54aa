import { useMemo, useState, useTransition } from 'react';
import {
  planImport,
  proposeMapping,
  readPartList,
  type ImportPlan,
  type ImportTarget,
  type InvalidRow,
  type Mapping,
  type MaterialChoices,
  type PartList,
  type Table,
} from '../../services/import';
import type { Parsed } from '../../types';
import type { LengthUnit } from '../../utils/length';

/** The user's choices on the mapping screen, and what they would import. */
export interface ImportDraft {
  table: Table;
  proposedMapping: Mapping;
  mapping: Mapping;
  partList: PartList;
  plan: Parsed<ImportPlan>;
  /** In file order. */
  invalidRows: InvalidRow[];
  /** True while a change is being applied, which takes a moment for a long list. */
  isUpdating: boolean;
  changeMapping(changes: Partial<Mapping>): void;
  chooseMaterial(groupKey: string, choice: MaterialChoices[string]): void;
}

/** The choices belong to one `table`: remount the caller when the table changes. */
export function useImportDraft(
  table: Table,
  defaultUnit: LengthUnit,
  target: ImportTarget,
): ImportDraft {
  const [proposedMapping] = useState(() => proposeMapping(table, defaultUnit));
  const [mapping, setMapping] = useState(proposedMapping);
  const [materialChoices, setMaterialChoices] = useState<MaterialChoices>({});
  const [isUpdating, startTransition] = useTransition();
  const partList = useMemo(() => readPartList(table, mapping), [table, mapping]);
  const plan = useMemo(
    () => planImport(partList.parts, target, materialChoices),
    [partList, target, materialChoices],
  );
  const invalidRows = useMemo(
    () =>
      [...partList.invalidRows, ...(plan.isValid ? plan.value.invalidRows : [])].sort(
        (first, second) => first.lineNumber - second.lineNumber,
      ),
    [partList, plan],
  );
  return {
    table,
    proposedMapping,
    mapping,
    partList,
    plan,
    invalidRows,
    isUpdating,
    changeMapping: changes =>
      startTransition(() => setMapping(current => ({ ...current, ...changes }))),
    chooseMaterial: (groupKey, choice) =>
      startTransition(() => setMaterialChoices(current => ({ ...current, [groupKey]: choice }))),
  };
}
