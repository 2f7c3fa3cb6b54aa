import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../store/hooks';
import { selectBandTypes } from '../../store/materials/bandTypesSlice';
import type { BandType, DisplayFormat } from '../../types';
import { getBandPriceUnit, toUnitPriceMinor } from '../../utils/bandPrice';
import { formatBandTypeName } from '../../utils/length';
import { formatMoney } from '../../utils/money';
import { useOverlay } from '../components';
import { RecordPicker } from './RecordPicker';
import { useCreatedRecord } from './useCreatedRecord';

export const NO_BAND_TYPE_LABEL = 'No band type';

function describePrice(bandType: BandType, format: DisplayFormat): string | undefined {
  const { pricePerMeterMinor, currency } = bandType;
  if (pricePerMeterMinor === null) return undefined;
  const price = formatMoney(toUnitPriceMinor(pricePerMeterMinor, format), { ...format, currency });
  return `${price} per ${getBandPriceUnit(format).name}`;
}

type OpenBandTypePicker = (
  selectedId: string | null,
  onSelect: (bandTypeId: string | null) => void,
) => Promise<void>;

export function useBandTypePicker(format: DisplayFormat): OpenBandTypePicker {
  const navigation = useNavigation();
  const { showOverlay } = useOverlay();
  const bandTypes = useAppSelector(selectBandTypes);
  const awaitCreation = useCreatedRecord(bandTypes);

  return async (selectedId, onSelect) => {
    const untypedEntry = {
      label: NO_BAND_TYPE_LABEL,
      description: 'Counts the length, with no thickness or price',
      isSelected: selectedId === null,
      onSelect: () => onSelect(null),
    };
    const entries = bandTypes.map(bandType => ({
      label: formatBandTypeName(bandType, format),
      description: describePrice(bandType, format),
      isSelected: bandType.id === selectedId,
      onSelect: () => onSelect(bandType.id),
      onEdit: () => navigation.navigate('BandTypeForm', { format, bandTypeId: bandType.id }),
    }));
    const runHandler = await showOverlay<() => void>(close => (
      <RecordPicker
        title="Band type"
        sections={[{ title: null, entries: [...entries, untypedEntry] }]}
        createLabel="New band type"
        onCreate={() => {
          awaitCreation(bandType => onSelect(bandType.id));
          navigation.navigate('BandTypeForm', { format });
        }}
        onClose={close}
      />
    ));
    runHandler?.();
  };
}
