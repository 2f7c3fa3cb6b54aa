import { buildGridLayoutSource } from '../../../tests/support/builders/layouts';
import { getFocusCamera } from './focusCamera';
import { createProjection, FITTED_CAMERA, projectRectangle } from './projection';

const frame = { width: 330, height: 166 };

it('shows the whole sheet for a part that is large enough to see', () => {
  const { source } = buildGridLayoutSource({ lengthMm: 564, widthMm: 100 }, 1, 1);
  expect(getFocusCamera(source, frame, source.layout.placements[0])).toBe(FITTED_CAMERA);
});

it('enlarges each small part inside the frame', () => {
  const { source } = buildGridLayoutSource({ lengthMm: 90, widthMm: 55 }, 20, 25);
  for (const placement of source.layout.placements) {
    const camera = getFocusCamera(source, frame, placement);
    const part = projectRectangle(createProjection(source, { frame, camera }), placement);
    expect(part.width).toBeCloseTo(64);
    expect(Math.min(part.x, frame.width - part.x - part.width)).toBeGreaterThan(0);
    expect(Math.min(part.y, frame.height - part.y - part.height)).toBeGreaterThan(0);
  }
});
