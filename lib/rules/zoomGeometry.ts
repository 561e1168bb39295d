/** Pan and zoom of an image that fills a viewport. The functions run on the UI thread. */

export const MIN_ZOOM_SCALE = 1;
export const MAX_ZOOM_SCALE = 6;

/** A scale about the viewport's center, followed by a translation in points. */
export interface ZoomTransform {
  scale: number;
  translateX: number;
  translateY: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

export const IDENTITY_ZOOM: ZoomTransform = { scale: MIN_ZOOM_SCALE, translateX: 0, translateY: 0 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Moves by `delta`, but no further than keeps the viewport covered. */
export function applyPan(
  { scale, translateX, translateY }: ZoomTransform,
  delta: { x: number; y: number },
  viewport: ViewportSize,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    translateX: clampValue(translateX + delta.x, -maxX, maxX),
    translateY: clampValue(translateY + delta.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the image fixed under the viewport's `focalPoint`. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: { x: number; y: number },
  viewport: ViewportSize,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, MIN_ZOOM_SCALE, MAX_ZOOM_SCALE);
  const shiftRatio = 1 - scale / transform.scale;
  const delta = {
    x: (focalPoint.x - viewport.width / 2 - transform.translateX) * shiftRatio,
    y: (focalPoint.y - viewport.height / 2 - transform.translateY) * shiftRatio,
  };
  return applyPan({ ...transform, scale }, delta, viewport);
}
