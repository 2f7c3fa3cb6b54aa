export { AppMark } from './AppMark';
export { BottomBar } from './BottomBar';
export { Button } from './Button';
export { Card, CardSegment, Divider, RowCard } from './Card';
export { EmptyState } from './EmptyState';
export { FieldFrame, FieldProblem } from './form/FieldFrame';
export { FieldRow } from './form/FieldRow';
export { FormBody } from './form/FormBody';
export { FormChoiceField, FormCountField, FormLengthField, FormTextField } from './form/FormFields';
export { FormScreen } from './form/FormScreen';
export { LengthField, LengthFieldGroup } from './form/LengthField';
export { SelectField } from './form/SelectField';
export {
  formatLengthDraft,
  parseLengthDraft,
  parseOptionalLengthDraft,
  getFineFormat,
  type ParsedFields,
  type ParseLength,
} from './form/draftFields';
export { useDraftForm } from './form/useDraftForm';
export { useFormExit } from './form/useFormExit';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { ActionRow, ListRow, ROW_STYLE, ValueRow } from './ListRow';
export { LoadingState } from './LoadingState';
export { Notice } from './Notice';
export { BottomSheet } from './overlay/BottomSheet';
export { Dialog } from './overlay/Dialog';
export { MenuItem } from './overlay/MenuItem';
export { OverlayProvider } from './overlay/OverlayProvider';
export { useOverlay, type MenuOption } from './overlay/useOverlay';
export { BandStripes, PartSwatch } from './PartSwatch';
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
export type { Tone } from './tones';
export { Touchable } from './Touchable';
export { VirtualList } from './VirtualList';
export { FormSizeFields } from './form/FormSizeFields';
export { createSizeDraft, parseSizeDraft } from './form/sizeDraft';
export { ChoiceSection, type Choice } from './ChoiceSection';
export { LengthSettingRow } from './form/LengthSettingRow';
export { useDoubleTapDetector, useIsPastDoubleTap } from './doubleTap';
export { PinnedContent } from './PinnedContent';
export { useAnnouncement } from './useAnnouncement';
export { useIsCompactWindow, useIsShortWindow } from './windowSize';
export { useStableCallback } from './useStableCallback';
