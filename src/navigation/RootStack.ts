import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../views/about/AboutScreen';
import { AppSettingsScreen } from '../views/appSettings/AppSettingsScreen';
import { CutStepsScreen } from '../views/cutSteps/CutStepsScreen';
import { ImportMappingScreen } from '../views/importMapping/ImportMappingScreen';
import { BandTypeFormScreen } from '../views/materials/BandTypeFormScreen';
import { MaterialFormScreen } from '../views/materials/MaterialFormScreen';
import { OffcutFormScreen } from '../views/offcutRack/OffcutFormScreen';
import { OffcutRackScreen } from '../views/offcutRack/OffcutRackScreen';
import { PartFormScreen } from '../views/partForm/PartFormScreen';
import { ReorderPartsScreen } from '../views/parts/ReorderPartsScreen';
import { ProjectScreen } from '../views/project/ProjectScreen';
import { ProjectsScreen } from '../views/projects/ProjectsScreen';
import { SheetViewScreen } from '../views/sheetView/SheetViewScreen';
import { ShoppingListScreen } from '../views/shoppingList/ShoppingListScreen';
import { StockFormScreen } from '../views/stockForm/StockFormScreen';

/**
 * No screen is a native modal, which would cover the app's dialogs and toasts. The back swipe
 * starts at the edge only, so that it does not take over a pan or a drag.
 */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screens: {
    Projects: ProjectsScreen,
    Project: ProjectScreen,
    PartForm: PartFormScreen,
    ReorderParts: ReorderPartsScreen,
    ImportMapping: ImportMappingScreen,
    StockForm: StockFormScreen,
    MaterialForm: MaterialFormScreen,
    BandTypeForm: BandTypeFormScreen,
    SheetView: SheetViewScreen,
    CutSteps: CutStepsScreen,
    ShoppingList: ShoppingListScreen,
    OffcutRack: OffcutRackScreen,
    OffcutForm: OffcutFormScreen,
    AppSettings: AppSettingsScreen,
    About: AboutScreen,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
