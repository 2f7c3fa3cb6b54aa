import type { Job, Rectangle } from '../../types';
import { listOffcuts, type LayoutSource } from '../cutSteps';
import { hasArea } from '../replayCuts';
import { buildHatchLines } from './hatch';
import { getPartFill } from './partFills';
import { toLinesPath, toPartPaths, toRectanglesPath } from './paths';
import { createProjection, projectRectangle } from './projection';
import type { DiagramPartsById, Size, Thumbnail } from './types';

const SHEET_FRAME: Size = { width: 200, height: 140 };
const BAR_FRAME: Size = { width: 200, height: 24 };
const BAR_PITCH = 32;
const MAX_BAR_COUNT = 3;
const MAX_PART_COUNT = 140;
const MAX_OFFCUT_COUNT = 4;
const HATCH_SPACING = 14;

/** Pictures the first sheet, or the first bars of a linear plan. Null if `sources` is empty. */
export function buildThumbnail(
  sources: LayoutSource[],
  partsById: DiagramPartsById,
): Thumbnail | null {
  if (sources.length === 0) return null;
  const isLinear = sources[0].job.kind === 'linear';
  const frame = isLinear ? BAR_FRAME : SHEET_FRAME;
  const shownSources = isLinear
    ? sources.filter(source => source.job.kind === 'linear').slice(0, MAX_BAR_COUNT)
    : sources.slice(0, 1);
  const rows = shownSources.map((source, rowIndex) => {
    const camera = { zoom: 1, x: 0, y: rowIndex * BAR_PITCH };
    const projection = createProjection(source, { frame, camera });
    const { stock } = projection;
    const { placements } = source.layout;
    const cell = getGridCell(
      stock,
      placements.length,
      MAX_PART_COUNT / shownSources.length,
      isLinear,
    );
    const parts = placements.map(placement => ({
      ...snapToGrid(projectRectangle(projection, addKerf(placement, source.job)), stock, cell),
      fill: getPartFill(partsById[placement.partId].partNumber),
    }));
    const hatchLines = listOffcuts(source)
      .sort((first, second) => second.width * second.height - first.width * first.height)
      .slice(0, MAX_OFFCUT_COUNT)
      .map(offcut => snapToGrid(projectRectangle(projection, offcut), stock, cell))
      .flatMap(area => buildHatchLines(area, { spacing: HATCH_SPACING, origin: { x: 0, y: 0 } }));
    return { stock, parts: parts.filter(hasArea), hatchLines };
  });
  return {
    width: frame.width,
    height: frame.height + (rows.length - 1) * BAR_PITCH,
    stockPath: toRectanglesPath(rows.map(row => row.stock)),
    hatchPath: toLinesPath(rows.flatMap(row => row.hatchLines)),
    partPaths: toPartPaths(rows.flatMap(row => row.parts)),
  };
}

/** Neighbouring parts then touch, so that no grid cell falls between them. */
function addKerf(part: Rectangle, { kerfMm, kind }: Job): Rectangle {
  const height = kind === 'linear' ? part.height : part.height + kerfMm;
  return { ...part, width: part.width + kerfMm, height };
}

/** Snapped parts do not overlap, so a grid of `maxCount` cells leaves at most that many. */
function getGridCell(stock: Size, partCount: number, maxCount: number, isLinear: boolean): Size {
  if (partCount <= maxCount) return { width: 1, height: 1 };
  const idealRowCount = isLinear ? 1 : Math.sqrt((maxCount * stock.height) / stock.width);
  const rowCount = Math.min(Math.ceil(idealRowCount), maxCount);
  return { width: stock.width / Math.floor(maxCount / rowCount), height: stock.height / rowCount };
}

function snapToGrid(rectangle: Rectangle, stock: Rectangle, cell: Size): Rectangle {
  const snapX = (x: number) =>
    Math.round(stock.x + Math.round((x - stock.x) / cell.width) * cell.width);
  const snapY = (y: number) =>
    Math.round(stock.y + Math.round((y - stock.y) / cell.height) * cell.height);
  const x = snapX(rectangle.x);
  const y = snapY(rectangle.y);
  const width = snapX(rectangle.x + rectangle.width) - x;
  return { x, y, width, height: snapY(rectangle.y + rectangle.height) - y };
}
