import type { Delimiter } from '../../services/import';
import type { LengthFormat } from '../../types';
import { formatMaterialName } from '../../utils/length';
import { RowCard, SwitchRow, useOverlay, ValueRow } from '../components';
import { DECIMAL_SEPARATOR_LABELS, DELIMITER_LABELS, listMenuOptions, UNIT_LABELS } from './labels';
import type { ImportDraft } from './useImportDraft';
import { useMaterialChoice } from './useMaterialChoice';

export interface DelimiterControl {
  isDetected: boolean;
  onChange: (delimiter: Delimiter) => void;
}

interface MappingSettingsProps {
  draft: ImportDraft;
  delimiterControl: DelimiterControl;
  format: LengthFormat;
}

export function MappingSettings({ draft, delimiterControl, format }: MappingSettingsProps) {
  const { showMenu } = useOverlay();
  const chooseMaterial = useMaterialChoice(draft, format);
  const { table, mapping, proposedMapping, partList, plan, changeMapping } = draft;
  const groups = plan.isValid ? plan.value.materialGroups : [];

  async function chooseDelimiter() {
    const delimiter = await showMenu({
      title: 'Separator',
      options: listMenuOptions(DELIMITER_LABELS),
      selectedValue: table.delimiter,
    });
    if (delimiter !== null && delimiter !== table.delimiter) delimiterControl.onChange(delimiter);
  }

  async function chooseUnit() {
    const unit = await showMenu({
      title: 'Sizes are in',
      message: 'A unit written in a cell or in a column’s header comes first.',
      options: listMenuOptions(UNIT_LABELS),
      selectedValue: mapping.unit,
    });
    if (unit !== null) changeMapping({ unit });
  }

  async function chooseDecimalSeparator() {
    const decimalSeparator = await showMenu({
      title: 'Decimal mark',
      message: 'This decides whether 1,200 or 1.200 is twelve hundred.',
      options: listMenuOptions(DECIMAL_SEPARATOR_LABELS),
      selectedValue: mapping.decimalSeparator,
    });
    if (decimalSeparator !== null) changeMapping({ decimalSeparator });
  }

  return (
    <RowCard>
      <ValueRow
        label="Separator"
        value={`${DELIMITER_LABELS[table.delimiter]}${delimiterControl.isDetected ? ' (detected)' : ''}`}
        onPress={chooseDelimiter}
      />
      <ValueRow label="Sizes are in" value={UNIT_LABELS[mapping.unit]} onPress={chooseUnit} />
      {(partList.hasAmbiguousNumbers || mapping.decimalSeparator !== null) && (
        <ValueRow
          label="Decimal mark"
          value={
            mapping.decimalSeparator ? DECIMAL_SEPARATOR_LABELS[mapping.decimalSeparator] : 'Choose'
          }
          onPress={chooseDecimalSeparator}
        />
      )}
      {groups.length === 1 && (
        <ValueRow
          label="Material"
          value={`${formatMaterialName(groups[0].material, format)}${groups[0].isNew ? ' (new)' : ''}`}
          onPress={() => chooseMaterial(groups[0])}
        />
      )}
      <SwitchRow
        label="Header row"
        isOn={mapping.headerIndex !== null}
        onChange={isOn =>
          changeMapping({ headerIndex: isOn ? (proposedMapping.headerIndex ?? 0) : null })
        }
      />
    </RowCard>
  );
}
