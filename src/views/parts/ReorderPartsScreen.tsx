import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { useAppSelector } from '../../store/hooks';
import { selectParts } from '../../store/parts/partsSlice';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import type { LengthFormat, Part } from '../../types';
import { formatSize } from '../../utils/length';
import { formatPartLabel, formatPartName } from '../../utils/text';
import {
  BottomBar,
  Button,
  CardSegment,
  Icon,
  IconButton,
  PartSwatch,
  ROW_STYLE,
  Screen,
  ScreenHeader,
  Text,
  Touchable,
  showToast,
  useIsCompactWindow,
} from '../components';
import { SCROLL_CONTENT_STYLE } from '../theme';
import { MaterialHeader } from './MaterialHeader';
import { buildPartListItems } from './partListItems';
import { usePartActions } from './usePartActions';

const DRAG_DELAY_MS = 200;

interface ReorderRowProps {
  part: Part;
  format: LengthFormat;
  isFirst: boolean;
  isLast: boolean;
}

const ReorderRow = memo(function ReorderRowContent({
  part,
  format,
  isFirst,
  isLast,
}: ReorderRowProps) {
  const startDrag = useReorderableDrag();
  const { moveRow } = usePartActions();
  const hasSwatch = !useIsCompactWindow();
  const label = formatPartLabel(part);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Touchable
          aria-label={`Drag ${label}`}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          onPress={() => showToast('Hold a row, then drag it')}
          style={styles.handle}
        >
          <Icon name="drag-vertical" color="textSecondary" />
          {hasSwatch && <PartSwatch part={part} />}
          <View style={styles.texts}>
            <Text weight="semiBold">{hasSwatch ? formatPartName(part) : label}</Text>
            <Text variant="secondary" color="textSecondary">
              {formatSize(part.lengthMm, part.widthMm, format)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="arrow-up"
          label={`Move ${label} up`}
          isDisabled={isFirst}
          onPress={() => moveRow(part, -1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${label} down`}
          isDisabled={isLast}
          onPress={() => moveRow(part, 1)}
        />
      </View>
    </CardSegment>
  );
});

export function ReorderPartsScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const { moveRow } = usePartActions();
  const parts = useAppSelector(state => selectParts(state, projectId));
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const items = useMemo(() => buildPartListItems(parts), [parts]);
  // A pan that starts only after the long press leaves the iOS back swipe working.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);

  return (
    <Screen>
      <ScreenHeader title="Reorder parts" />
      <ReorderableList
        data={items}
        // @ts-expect-error The list types this as `PanGesture`, which Gesture Handler 3 renamed to `LegacyPanGesture`.
        panGesture={panGesture}
        keyExtractor={item => item.key}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
        onReorder={({ from, to }) => {
          const item = items[from];
          if (item.type === 'part') moveRow(item.part, to - from);
        }}
        ListHeaderComponent={
          <Text variant="secondary" color="textSecondary">
            Hold a row and drag it, or use the arrows. Parts keep their numbers.
          </Text>
        }
        renderItem={({ item }) =>
          item.type === 'header' ? (
            <MaterialHeader item={item} format={format} />
          ) : (
            <ReorderRow
              part={item.part}
              format={format}
              isFirst={item.isFirst}
              isLast={item.isLast}
            />
          )
        }
      />
      <BottomBar>
        <Button label="Done" isStretched shouldIgnoreDoubleTap onPress={navigation.goBack} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  handle: { ...ROW_STYLE, flex: 1, gap: 10, paddingLeft: 8, paddingRight: 0 },
  texts: { flex: 1 },
});
