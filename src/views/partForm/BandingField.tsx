import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { BandEdge, DisplayFormat, EdgeBand } from '../../types';
import { sortBands } from '../../utils/edges';
import { hasDistinctSawSize, hasSawSize } from '../../utils/jobs';
import { formatBandTypeName, formatSize } from '../../utils/length';
import { ActionRow, FieldFrame, RowCard, Text, ValueRow } from '../components';
import { NO_BAND_TYPE_LABEL, useBandTypePicker } from '../materials/useBandTypePicker';
import { EdgeSelector } from './EdgeSelector';
import { getDraftSizes, type PartDraft, type PartDraftContext } from './partDraft';

function SawSizeNote({ context }: { context: PartDraftContext }) {
  const form = useFormContext<PartDraft>();
  useWatch({ control: form.control, name: ['lengthMm', 'widthMm', 'bands'] });
  const sizes = getDraftSizes(form.getValues(), context);
  if (sizes === null || !hasSawSize(sizes) || !hasDistinctSawSize(sizes)) return null;
  const sawSize = formatSize(sizes.sawLengthMm, sizes.sawWidthMm, context.format);
  return (
    <Text variant="secondary" color="textSecondary">
      Sawn at {sawSize}, to allow for the banding.
    </Text>
  );
}

interface BandingFieldProps {
  context: PartDraftContext;
  format: DisplayFormat;
  /** The type of the first edge that the user marks. */
  defaultBandTypeId: string | null;
}

export function BandingField({ context, format, defaultBandTypeId }: BandingFieldProps) {
  const { field, fieldState } = useController<PartDraft, 'bands'>({ name: 'bands' });
  const grain = useWatch<PartDraft, 'grain'>({ name: 'grain' });
  const openPicker = useBandTypePicker(format);
  const [isSplitRequested, setIsSplitRequested] = useState(false);
  const bands = field.value;
  const isSplit = isSplitRequested || new Set(bands.map(band => band.bandTypeId)).size > 1;

  function toggleEdge(edge: BandEdge) {
    const otherBands = bands.filter(band => band.edge !== edge);
    const bandTypeId = bands.length > 0 ? bands[0].bandTypeId : defaultBandTypeId;
    const addedBands = otherBands.length === bands.length ? [{ edge, bandTypeId }] : [];
    field.onChange(sortBands([...otherBands, ...addedBands]));
  }

  function renderTypeRow(label: string, targetBands: EdgeBand[]) {
    const bandType = context.bandTypesById[targetBands[0].bandTypeId ?? ''];
    const setBandType = (bandTypeId: string | null) =>
      field.onChange(
        bands.map(band => (targetBands.includes(band) ? { ...band, bandTypeId } : band)),
      );
    return (
      <ValueRow
        key={label}
        label={label}
        value={bandType ? formatBandTypeName(bandType, format) : NO_BAND_TYPE_LABEL}
        onPress={() => openPicker(bandType?.id ?? null, setBandType)}
      />
    );
  }

  return (
    <FieldFrame label="Edge banding" problem={fieldState.error?.message}>
      <RowCard>
        <EdgeSelector
          partNumber={context.stored?.partNumber ?? context.project.nextPartNumber}
          bandedEdges={bands.map(band => band.edge)}
          isGrainFixed={grain === 'fixed'}
          onToggle={toggleEdge}
        />
        {isSplit && bands.map(band => renderTypeRow(`${band.edge} band`, [band]))}
        {!isSplit && bands.length > 0 && renderTypeRow('Band type', bands)}
        {!isSplit && bands.length > 1 && (
          <ActionRow
            label="Choose a type for each edge"
            icon="call-split"
            onPress={() => setIsSplitRequested(true)}
          />
        )}
      </RowCard>
      <SawSizeNote context={context} />
    </FieldFrame>
  );
}
