import type { SpoiledPiece } from '../../types';
import { formatPartLabel } from '../../utils/text';
import { useOverlay, type MenuOption } from '../components';
import { useRecut } from '../results/useRecut';
import type { OpenLayout } from './LayoutGate';

/** Returns a function that offers to mark `pieces` as spoiled, or to open or undo their recuts. */
export function useSpoiledPieceMenu(
  { report, reportLayout }: OpenLayout,
  showLayout: (layoutId: string) => void,
): (pieces: SpoiledPiece[]) => Promise<void> {
  const { showActionMenu } = useOverlay();
  const { canRecut, isRecutting, markSpoiled, findRecut, undoRecut } = useRecut(report.project.id);

  function listOptions(piece: SpoiledPiece): MenuOption<() => void>[] {
    const { partId } = reportLayout.layout.placements[piece.placementIndex];
    const partLabel = formatPartLabel(report.partsById[partId]);
    const recut = findRecut(piece);
    if (!recut) {
      return [
        {
          label: `Mark ${partLabel} as spoiled`,
          description: canRecut
            ? 'Adds a layout for its replacement, from an offcut if one fits.'
            : 'The plan is out of date. Optimize again first.',
          icon: 'close-box-outline',
          isDisabled: !canRecut || isRecutting,
          value: () => markSpoiled(piece),
        },
      ];
    }
    return [
      {
        label: `Show the recut in Layout ${recut.layoutNumber}`,
        description: recut.description,
        icon: 'view-quilt-outline',
        value: () => showLayout(recut.id),
      },
      {
        label: `${partLabel} is not spoiled`,
        description: 'Removes the recut from the plan.',
        icon: 'undo',
        value: () => undoRecut(recut.id),
      },
    ];
  }

  return async pieces => {
    await showActionMenu({
      title: 'Spoiled a piece?',
      options: pieces.flatMap(listOptions),
    });
  };
}
