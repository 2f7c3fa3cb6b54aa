import { useAppDispatch } from '../../store/hooks';
import { reserveOffcut } from '../../store/stock/stockThunks';
import type { LengthFormat, Offcut } from '../../types';
import { formatSize } from '../../utils/length';
import { STOCK_GRAIN_LABELS } from '../../utils/materials';
import { formatCount } from '../../utils/text';
import { ActionRow, showProblem, useOverlay, type MenuOption } from '../components';

interface RackOfferProps {
  projectId: string;
  /** Unreserved, and all of one material. */
  offcuts: Offcut[];
  hasOffcutsInStock: boolean;
  format: LengthFormat;
}

export function RackOffer({ projectId, offcuts, hasOffcutsInStock, format }: RackOfferProps) {
  const dispatch = useAppDispatch();
  const { showMenu } = useOverlay();
  const countText = formatCount(offcuts.length, hasOffcutsInStock ? 'more offcut' : 'offcut');

  async function openPicker() {
    const singleOptions = offcuts.map((offcut): MenuOption<Offcut[]> => ({
      value: [offcut],
      label: formatSize(offcut.lengthMm, offcut.widthMm, format),
      description: offcut.widthMm === null ? undefined : STOCK_GRAIN_LABELS[offcut.grain],
      icon: 'plus',
    }));
    const allOption: MenuOption<Offcut[]> = {
      value: offcuts,
      label: `Add all ${offcuts.length}`,
      icon: 'plus-box-multiple-outline',
    };
    const chosenOffcuts = await showMenu({
      title: 'Use offcuts from your rack',
      message: 'They are used before new stock, and held for this project.',
      options: offcuts.length > 1 ? [allOption, ...singleOptions] : singleOptions,
    });
    chosenOffcuts?.forEach(offcut => showProblem(dispatch(reserveOffcut(projectId, offcut.id))));
  }

  return (
    <ActionRow
      label={`${countText} on your rack`}
      icon="bookshelf"
      hasChevron
      onPress={openPicker}
    />
  );
}
