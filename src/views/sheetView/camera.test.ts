import { FITTED_CAMERA } from '../../utils/diagram';
import { panCamera, zoomCamera, type CameraLimits } from './camera';

const limits: CameraLimits = {
  frame: { width: 400, height: 600 },
  content: { x: 50, y: 0, width: 300, height: 600 },
  maxZoom: 8,
  doubleTapZoom: 2.5,
  zoomsVertically: true,
};

it('keeps the point under the fingers in position while zooming', () => {
  const { zoom, x, y } = zoomCamera(FITTED_CAMERA, 3, { x: 150, y: 400 }, limits);
  expect([150 * zoom + x, 400 * zoom + y]).toEqual([150, 400]);
});

it('stops zooming in at the limit', () => {
  expect(zoomCamera(FITTED_CAMERA, 50, { x: 200, y: 300 }, limits).zoom).toBe(8);
});

it('returns to the fitted drawing when zooming out past it', () => {
  const camera = zoomCamera({ zoom: 4, x: -700, y: -300 }, 0.5, { x: 10, y: 10 }, limits);
  expect(camera).toEqual({ zoom: 1, x: expect.closeTo(0), y: expect.closeTo(0) });
});

it.each([
  { distance: 5000, expected: { x: expect.closeTo(-200), y: expect.closeTo(0) } },
  { distance: -5000, expected: { x: -1000, y: -1800 } },
])('stops a pan of $distance at the edge of the drawing', ({ distance, expected }) => {
  const camera = panCamera({ zoom: 4, x: -600, y: -900 }, { x: distance, y: distance }, limits);
  expect(camera).toMatchObject(expected);
});

it('never moves a bar vertically', () => {
  const barLimits = { ...limits, zoomsVertically: false };
  expect(zoomCamera(FITTED_CAMERA, 3, { x: 150, y: 400 }, barLimits).y).toBe(0);
});
