import {
  applyPan,
  applyZoom,
  IDENTITY_ZOOM,
  MAX_ZOOM_SCALE,
  MIN_ZOOM_SCALE,
} from '@/lib/rules/zoomGeometry';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('keeps the image fixed under the focal point', () => {
  expect(applyZoom(IDENTITY_ZOOM, 2, { x: 300, y: 200 }, VIEWPORT)).toEqual({
    scale: 2,
    translateX: -100,
    translateY: 200,
  });
});

it.each([
  [0.1, MIN_ZOOM_SCALE],
  [100, MAX_ZOOM_SCALE],
])('limits a zoom by %d to a scale of %d', (factor, expectedScale) => {
  expect(applyZoom(IDENTITY_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a pan at the edges', () => {
  const transform = applyPan({ ...IDENTITY_ZOOM, scale: 2 }, { x: 999, y: -999 }, VIEWPORT);

  expect(transform).toEqual({ scale: 2, translateX: 200, translateY: -400 });
});
