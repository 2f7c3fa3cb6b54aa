import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPart } from '../../../store/parts/partsSlice';
import { updatePart } from '../../../store/parts/partThunks';
import { selectDisplayFormat } from '../../../store/projects/projectSelectors';
import { findFitProblem, type PartProblem } from '../../../utils/jobs';
import type { MaterialReport, ReportPart } from '../../../utils/report';
import type { ProjectTab } from '../../project/projectTab';
import { useOptimize } from '../useOptimize';

interface Fix {
  label: string;
  onPress: () => void;
}

/** Lists what would get `part` into the plan, likeliest first. Empty once the part is deleted. */
export function useUnplacedFixes(
  part: ReportPart,
  reason: PartProblem,
  { job, material }: MaterialReport,
  onShowTab: (tab: ProjectTab) => void,
): Fix[] {
  const { projectId, id: partId, materialId } = part;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { startOptimization } = useOptimize(projectId);
  const format = useAppSelector(state => selectDisplayFormat(state, projectId));
  const livePart = useAppSelector(state => selectPart(state, projectId, partId));
  if (livePart?.materialId !== materialId) {
    return [];
  }

  const editPart = {
    label: 'Edit part',
    onPress: () => navigation.navigate('PartForm', { projectId, partId }),
  };
  const addLargerStock = {
    label: 'Add larger stock',
    onPress: () => navigation.navigate('StockForm', { projectId, materialId }),
  };
  const changeTrim = {
    label: 'Change trim',
    onPress: () =>
      material.trimMm === null
        ? onShowTab('settings')
        : navigation.navigate('MaterialForm', { format, materialId }),
  };
  const allowRotation = {
    label: 'Let it rotate',
    onPress: () => {
      dispatch(updatePart(projectId, partId, { grain: 'free' }));
      startOptimization();
    },
  };

  switch (reason) {
    case 'too-large': {
      const shape = { lengthMm: part.sawLengthMm, widthMm: part.sawWidthMm, grain: part.grain };
      const fitsUntrimmed = findFitProblem(shape, { ...job, trimMm: 0 }) === null;
      return [fitsUntrimmed ? changeTrim : addLargerStock, editPart];
    }
    case 'grain':
      return [allowRotation, editPart];
    case 'banding-too-thick':
      return [editPart];
    case 'no-stock':
    case 'stock-ran-out':
      return [{ label: 'Add stock', onPress: () => onShowTab('stock') }];
  }
}
