import { getOtherAxis, getSizeAlong } from '../model/blocks';
import type { Block, Solution } from '../model/types';

/** `key` is equal for two blocks exactly when they are laid out alike. */
interface ArrangedBlock {
  block: Block;
  key: string;
}

/** Orders every group so that equal saw settings are adjacent and the longest pieces come first. */
function arrangeBlock(block: Block): ArrangedBlock {
  if (block.axis === null) {
    return { block, key: `${block.item.index}${block.width === block.item.width ? '' : 'r'}` };
  }
  const { axis } = block;
  const crossAxis = getOtherAxis(axis);
  const maxCrossSizes = new Map<number, number>();
  block.children.forEach(child => {
    const setting = getSizeAlong(child, axis);
    const crossSize = getSizeAlong(child, crossAxis);
    maxCrossSizes.set(setting, Math.max(crossSize, maxCrossSizes.get(setting) ?? 0));
  });
  const children = block.children
    .map(child => {
      const setting = getSizeAlong(child, axis);
      const crossSize = getSizeAlong(child, crossAxis);
      const maxCrossSize = maxCrossSizes.get(setting) ?? 0;
      return { arranged: arrangeBlock(child), setting, crossSize, maxCrossSize };
    })
    .sort(
      (a, b) =>
        b.maxCrossSize - a.maxCrossSize ||
        b.setting - a.setting ||
        b.crossSize - a.crossSize ||
        Number(a.arranged.key > b.arranged.key) - Number(a.arranged.key < b.arranged.key),
    )
    .map(child => child.arranged);
  return {
    block: {
      axis,
      width: block.width,
      height: block.height,
      children: children.map(child => child.block),
    },
    key: `${axis}(${children.map(child => child.key).join()})`,
  };
}

/** Arranges each pattern in sawing order, and merges those that then are identical. */
export function arrangeSolution(solution: Solution): Solution {
  const patternsByKey = new Map<string, Solution[number]>();
  solution.forEach(({ stock, root, repeatCount }) => {
    const { block, key } = arrangeBlock(root);
    const patternKey = `${stock.index} ${key}`;
    const earlierCount = patternsByKey.get(patternKey)?.repeatCount ?? 0;
    patternsByKey.set(patternKey, { stock, root: block, repeatCount: earlierCount + repeatCount });
  });
  return [...patternsByKey.values()];
}
