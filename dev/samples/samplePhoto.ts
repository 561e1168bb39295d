const WIDTH = 1200;
const HEIGHT = 900;
const SOCKET_COUNT = 12;
const UNIT_TOPS = [70, 360, 650];

function drawRackUnit(canvas: CanvasRenderingContext2D, top: number): void {
  const gradient = canvas.createLinearGradient(0, top, 0, top + 170);
  gradient.addColorStop(0, '#5b6168');
  gradient.addColorStop(1, '#2b2f34');
  canvas.fillStyle = gradient;
  canvas.fillRect(30, top, WIDTH - 60, 170);
  canvas.font = '22px sans-serif';
  for (let index = 0; index < SOCKET_COUNT; index += 1) {
    canvas.fillStyle = '#08090a';
    canvas.fillRect(96 + index * 86, top + 64, 62, 54);
    canvas.fillStyle = '#d5d8dc';
    canvas.fillText(String(index + 1), 116 + index * 86, top + 48);
  }
}

function drawPatchCable(
  canvas: CanvasRenderingContext2D,
  index: number,
  top: number,
  color: string,
): void {
  const x = 127 + index * 86;
  const curveOffset = ((index * 37) % 70) - 30;
  canvas.strokeStyle = color;
  canvas.fillStyle = color;
  canvas.lineWidth = 18;
  canvas.beginPath();
  canvas.moveTo(x, top + 90);
  canvas.bezierCurveTo(x + curveOffset, top + 220, x + curveOffset * 2, top + 300, x, top + 380);
  canvas.stroke();
  canvas.fillRect(x - 22, top + 72, 44, 40);
  canvas.fillRect(x - 22, top + 362, 44, 40);
}

/** Draws patched rack units and returns the picture as a data URL. */
export function drawRackPhoto(cableColor: string): string {
  const element = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const canvas = element.getContext('2d');
  if (!canvas) throw new Error('The 2D canvas context is unavailable');

  canvas.fillStyle = '#131517';
  canvas.fillRect(0, 0, WIDTH, HEIGHT);
  for (const top of UNIT_TOPS) drawRackUnit(canvas, top);
  for (let index = 0; index < SOCKET_COUNT; index += 1) {
    drawPatchCable(
      canvas,
      index,
      index % 3 === 2 ? 360 : 70,
      index % 5 === 3 ? '#d9d9d2' : cableColor,
    );
  }
  return element.toDataURL('image/jpeg');
}
