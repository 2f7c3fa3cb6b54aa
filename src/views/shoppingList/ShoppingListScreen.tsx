import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useAppSelector } from '../../store/hooks';
import { selectDisplayFormat } from '../../store/projects/projectSelectors';
import { selectReport } from '../../store/results/reportSelectors';
import { BottomBar, Button, EmptyState, Screen, ScreenHeader } from '../components';
import { useExport } from '../export/useExport';
import { useOptimize } from '../results/useOptimize';
import { ShoppingListContent } from './ShoppingListContent';

export function ShoppingListScreen({ route }: StaticScreenProps<{ projectId: string }>) {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const report = useAppSelector(state => selectReport(state, projectId));
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const { shareShoppingList } = useExport(projectId);
  const { startOptimization } = useOptimize(projectId, navigation.goBack);

  if (!report?.layouts.length) {
    return (
      <Screen hasBottomBar={false}>
        <ScreenHeader title="Shopping list" />
        <EmptyState
          illustration="cart-outline"
          title="Nothing to buy yet"
          message="The stock and edge banding to buy appear here once parts are laid out."
        >
          <Button label="Back to results" onPress={navigation.goBack} shouldIgnoreDoubleTap />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Shopping list" />
      <ShoppingListContent report={report} format={format} />
      <BottomBar>
        {report.isCurrent ? (
          <Button label="Share list" icon="tray-arrow-up" isStretched onPress={shareShoppingList} />
        ) : (
          <Button label="Re-optimize" icon="refresh" isStretched onPress={startOptimization} />
        )}
      </BottomBar>
    </Screen>
  );
}
