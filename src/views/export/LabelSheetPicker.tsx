import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  countLabelsPerPage,
  LABEL_SHEETS,
  type LabelSheet,
} from '../../services/export/labels/labelSheets';
import { getPaperName } from '../../services/export/paperSizes';
import { useAppSelector } from '../../store/hooks';
import { selectLocale } from '../../store/settings/settingsSlice';
import { formatCount, preventLineBreaks } from '../../utils/text';
import { BottomSheet, Icon, ListRow, SegmentedControl } from '../components';
import { LabelSheetPreview } from './LabelSheetPreview';

const PAPER_SEGMENTS = [
  { value: 'A4', label: 'A4' },
  { value: 'Letter', label: 'US Letter' },
] as const;

interface LabelSheetPickerProps {
  labelCount: number;
  onClose: (sheet: LabelSheet | null) => void;
}

export function LabelSheetPicker({ labelCount, onClose }: LabelSheetPickerProps) {
  const locale = useAppSelector(selectLocale);
  const [paperName, setPaperName] = useState(getPaperName(locale));
  return (
    <BottomSheet
      title="Part labels"
      message={`${formatCount(labelCount, 'label')}, in cutting order. Choose your label sheet, and print at actual size (100%).`}
      onDismiss={() => onClose(null)}
    >
      <View style={styles.paper}>
        <SegmentedControl
          label="Paper size"
          segments={PAPER_SEGMENTS}
          value={paperName}
          onChange={setPaperName}
        />
      </View>
      <View style={styles.sheets}>
        {LABEL_SHEETS.filter(sheet => sheet.paperName === paperName).map(sheet => {
          const labelsPerPage = countLabelsPerPage(sheet);
          const pages = formatCount(Math.ceil(labelCount / labelsPerPage), 'page');
          return (
            <ListRow
              key={sheet.productName}
              title={sheet.productName}
              subtitle={`${sheet.sizeText}\n${labelsPerPage} per page · ${preventLineBreaks(pages)}`}
              leading={<LabelSheetPreview sheet={sheet} />}
              trailing={<Icon name="tray-arrow-up" color="primary" />}
              onPress={() => onClose(sheet)}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  paper: { paddingHorizontal: 20, paddingVertical: 8 },
  sheets: { paddingHorizontal: 6 },
});
