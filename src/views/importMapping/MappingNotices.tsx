import { hasLengthColumn, type ImportPlan } from '../../services/import';
import type { LengthFormat } from '../../types';
import { formatSize } from '../../utils/length';
import { formatCount } from '../../utils/text';
import { Button, Notice } from '../components';
import type { ImportDraft } from './useImportDraft';

interface NoticesProps {
  draft: ImportDraft;
  format: LengthFormat;
}

function describeMismatch({ sawSizeMismatches }: ImportPlan, format: LengthFormat): string {
  const { lineNumber, statedSize, computedSize } = sawSizeMismatches[0];
  const stated = formatSize(statedSize.lengthMm, statedSize.widthMm, format);
  const computed = formatSize(computedSize.sawLengthMm, computedSize.sawWidthMm, format);
  return `From its finished size and banding, row ${lineNumber} would be sawn ${computed}. The list says ${stated}.`;
}

function SawSizeNotice({ draft, format, plan }: NoticesProps & { plan: ImportPlan }) {
  const { prefersSawSizes } = draft.mapping;
  const switchButton = (
    <Button
      label={prefersSawSizes ? 'Use finished sizes' : 'Use the list’s saw sizes'}
      variant="outlined"
      size="small"
      onPress={() => draft.changeMapping({ prefersSawSizes: !prefersSawSizes })}
    />
  );
  if (prefersSawSizes) {
    return (
      <Notice
        tone="neutral"
        icon="information-outline"
        title="Using the list’s saw sizes"
        message="Nothing is taken off for banding."
      >
        {switchButton}
      </Notice>
    );
  }
  if (plan.sawSizeMismatches.length > 0) {
    return (
      <Notice
        tone="warning"
        icon="alert-outline"
        title={`Saw sizes differ in ${formatCount(plan.sawSizeMismatches.length, 'row')}`}
        message={describeMismatch(plan, format)}
      >
        {switchButton}
      </Notice>
    );
  }
  return plan.deductedRowCount === 0 ? null : (
    <Notice
      tone="neutral"
      icon="information-outline"
      title="Read as finished sizes"
      message={`Band thickness is taken off at the saw in ${formatCount(plan.deductedRowCount, 'row')}.`}
    />
  );
}

/** The list names these band types without a thickness, so their parts are sawn at full size. */
function BandThicknessNotice({ plan }: { plan: ImportPlan }) {
  const names = plan.newBandTypes.filter(type => type.thicknessMm === 0).map(type => type.name);
  return names.length === 0 ? null : (
    <Notice
      tone="neutral"
      icon="information-outline"
      title={
        names.length === 1
          ? `${names[0]} has no thickness`
          : `${names.length} band types have no thickness`
      }
      message="To take the banding off at the saw, open a part afterwards and edit its band type."
    />
  );
}

export function MappingNotices({ draft, format }: NoticesProps) {
  const { mapping, partList, plan } = draft;
  return (
    <>
      {!hasLengthColumn(mapping.columns) && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="Which column is the length?"
          message="Tap the top of a column to say what it holds. If each row is one cell, change the separator."
        />
      )}
      {plan.isValid ? (
        <SawSizeNotice draft={draft} format={format} plan={plan.value} />
      ) : (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="Too much to add"
          message={plan.problem}
        />
      )}
      {plan.isValid && mapping.columns.sawLength === undefined && (
        <BandThicknessNotice plan={plan.value} />
      )}
      {partList.warnings.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="Check before you add"
          message={partList.warnings.join('\n')}
        />
      )}
    </>
  );
}
