export { AppMark } from './AppMark';
export { BottomBar } from './BottomBar';
export { Button } from './Button';
export { Card, CardSegment, RowCard } from './Card';
export { ChoiceSection, type Choice } from './ChoiceSection';
export { DeferredContent } from './DeferredContent';
export { useDoubleTapDetector, useIsPastDoubleTap } from './doubleTap';
export { EmptyState } from './EmptyState';
export {
  formatLengthDraft,
  parseLengthDraft,
  parseOptionalLengthDraft,
  getFineFormat,
  type ParsedFields,
} from './form/draftFields';
export { FieldFrame } from './form/FieldFrame';
export { FieldRow } from './form/FieldRow';
export { FormBody } from './form/FormBody';
export { FormChoiceField, FormCountField, FormLengthField, FormTextField } from './form/FormFields';
export { FormScreen } from './form/FormScreen';
export { FormSizeFields } from './form/FormSizeFields';
export { LengthFieldGroup } from './form/LengthField';
export { LengthFieldRow } from './form/LengthFieldRow';
export { LengthSettingRow } from './form/LengthSettingRow';
export { SelectField } from './form/SelectField';
export { createSizeDraft, parseSizeDraft, type SizeDraft } from './form/sizeDraft';
export { useDraftForm } from './form/useDraftForm';
export { useFormExit } from './form/useFormExit';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { ActionRow, ListRow, ROW_STYLE, ValueRow } from './ListRow';
export { LoadingState } from './LoadingState';
export { Notice } from './Notice';
export { BottomSheet } from './overlay/BottomSheet';
export { MenuItem } from './overlay/MenuItem';
export { OverlayProvider } from './overlay/OverlayProvider';
export { useOverlay, type MenuOption } from './overlay/useOverlay';
export { BandStripes, PartSwatch } from './PartSwatch';
export { PinnedContent } from './PinnedContent';
export { ProgressBar } from './ProgressBar';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl, type Segment } from './SegmentedControl';
export { SheetIllustration } from './SheetIllustration';
export { StockSwatch } from './StockSwatch';
export { SwitchRow } from './SwitchRow';
export { Tag } from './Tag';
export { Text } from './Text';
export { showProblem, showToast, ToastHost } from './Toast';
export { Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
export { useStableCallback } from './useStableCallback';
export { VirtualList } from './VirtualList';
export { useIsCompactWindow, useIsLargeText, useIsShortWindow } from './windowSize';
