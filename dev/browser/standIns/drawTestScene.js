// The size that the phone's camera captures, so compression has work to do.
const SCENE_SIZE = { width: 1944, height: 2592 };
const VIEW_BOX_WIDTH = 300;

const RECTANGLES = [
  { color: '#D9CFC1', bounds: [0, 0, 300, 400] },
  { color: '#8D9294', bounds: [0, 345, 300, 55] },
  { color: '#B8733B', bounds: [112, 0, 9, 80] },
  { color: '#B8733B', bounds: [179, 0, 9, 80] },
  { color: '#C62F2F', bounds: [102, 34, 29, 10], radius: 4 },
  { color: '#2563B0', bounds: [169, 34, 29, 10], radius: 4 },
  { color: '#F2F4F5', bounds: [80, 70, 140, 290], radius: 22 },
  { color: '#E9A23B', bounds: [105, 130, 90, 56], radius: 4 },
  { color: '#4E6069', bounds: [125, 275, 50, 56], radius: 6 },
];

/** Draws a hot water tank on `canvas`, for a computer that has no camera. */
export const drawTestScene = canvas => {
  Object.assign(canvas, SCENE_SIZE);
  const context = canvas.getContext('2d');
  const scale = SCENE_SIZE.width / VIEW_BOX_WIDTH;
  context.scale(scale, scale);

  for (const { color, bounds, radius = 0 } of RECTANGLES) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(...bounds, radius);
    context.fill();
  }

  context.fillStyle = '#12222A';
  context.font = 'bold 11px sans-serif';
  context.textAlign = 'center';
  context.fillText('HOT WATER', 150, 154);
  context.fillText('250 L · 3.6 kW', 150, 171);
};
