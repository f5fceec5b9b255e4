// Draws the demo data's pictures: a sky with a sun and clouds, ridges, and water that reflects them.
import { clamp } from 'es-toolkit/math';
import { encode } from 'jpeg-js';

type Color = [red: number, green: number, blue: number];

/** Positions are fractions of the picture, from its top left. */
interface Landscape {
  /** From the top of the sky to the horizon. */
  sky: [string, string, string];
  sunColor: string;
  sunPosition: [x: number, y: number];
  ridgeColor: string;
  /** Negative puts the high ground on the left. */
  ridgeSlope: number;
  ridgeHeight: number;
  waterColor: string;
  horizon: number;
}

const LANDSCAPES = {
  sunset: {
    sky: ['#2b3a7a', '#e8718a', '#ffcf7d'],
    sunColor: '#fff3c4',
    sunPosition: [0.33, 0.5],
    ridgeColor: '#241b3d',
    ridgeSlope: 1,
    ridgeHeight: 0.34,
    waterColor: '#1d2a5a',
    horizon: 0.62,
  },
  noon: {
    sky: ['#1f78d1', '#74bdf0', '#e2f4fb'],
    sunColor: '#ffffff',
    sunPosition: [0.78, 0.17],
    ridgeColor: '#1f5c3d',
    ridgeSlope: -1,
    ridgeHeight: 0.36,
    waterColor: '#0a8fa3',
    horizon: 0.56,
  },
  dawn: {
    sky: ['#7f9bd6', '#f3bfcb', '#ffe9c9'],
    sunColor: '#fffaf0',
    sunPosition: [0.56, 0.2],
    ridgeColor: '#33436f',
    ridgeSlope: 0,
    ridgeHeight: 0.5,
    waterColor: '#51709f',
    horizon: 0.66,
  },
  night: {
    sky: ['#0a1233', '#1f3d73', '#6f8fb8'],
    sunColor: '#f4f6ff',
    sunPosition: [0.66, 0.24],
    ridgeColor: '#070d20',
    ridgeSlope: -0.6,
    ridgeHeight: 0.38,
    waterColor: '#08142e',
    horizon: 0.62,
  },
  autumn: {
    sky: ['#3d8fb0', '#f2d29b', '#ffb661'],
    sunColor: '#fff6da',
    sunPosition: [0.3, 0.3],
    ridgeColor: '#6b2a1a',
    ridgeSlope: 0.3,
    ridgeHeight: 0.55,
    waterColor: '#2d4a55',
    horizon: 0.72,
  },
  forest: {
    sky: ['#5db8b2', '#c4ebd2', '#fbf7d5'],
    sunColor: '#ffffff',
    sunPosition: [0.68, 0.26],
    ridgeColor: '#0f4038',
    ridgeSlope: -0.2,
    ridgeHeight: 0.6,
    waterColor: '#1b5f5c',
    horizon: 0.76,
  },
} satisfies Record<string, Landscape>;

export type LandscapeName = keyof typeof LANDSCAPES;

const RIDGE_COUNT = 4;
const SUN_RADIUS = 0.045;
const JPEG_QUALITY = 88;

const parseColor = (hex: string): Color => [...Buffer.from(hex.slice(1), 'hex')] as Color;

function mixColors(from: Color, to: Color, weight: number): Color {
  const fraction = clamp(weight, 0, 1);
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}

function hashPoint(x: number, y: number): number {
  const hash = Math.imul(x, 374_761_393) + Math.imul(y, 668_265_263);
  return (Math.imul(hash ^ (hash >>> 13), 1_274_126_177) >>> 0) / 2 ** 32;
}

/** Fractal value noise, from 0 to 1. */
function computeNoise(x: number, y: number, octaveCount: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const xWeight = (x - column) ** 2 * (3 - 2 * (x - column));
  const yWeight = (y - row) ** 2 * (3 - 2 * (y - row));
  const top = hashPoint(column, row) * (1 - xWeight) + hashPoint(column + 1, row) * xWeight;
  const bottom = hashPoint(column, row + 1) * (1 - xWeight) + hashPoint(column + 1, row + 1) * xWeight;
  const value = top * (1 - yWeight) + bottom * yWeight;
  return octaveCount > 1 ? 0.55 * value + 0.45 * computeNoise(2.1 * x + 7, 2.1 * y + 3, octaveCount - 1) : value;
}

/** Returns a JPEG file. */
export function drawLandscape(name: LandscapeName, width: number, height: number): Buffer {
  const landscape: Landscape = LANDSCAPES[name];
  const {
    horizon,
    ridgeSlope,
    ridgeHeight,
    sunPosition: [sunX, sunY],
  } = landscape;
  const [zenith, middle, haze] = landscape.sky.map(parseColor) as [Color, Color, Color];
  const [sun, ridge, water] = [landscape.sunColor, landscape.ridgeColor, landscape.waterColor].map(parseColor) as [
    Color,
    Color,
    Color,
  ];
  const seed = 17 * Object.keys(LANDSCAPES).indexOf(name);
  // For each column, the top of each ridge from the farthest to the nearest.
  const ridgeTops = Array.from({ length: width }, (_column, column) =>
    Array.from({ length: RIDGE_COUNT }, (_ridge, index) => {
      const x = column / width;
      const elevation =
        computeNoise(x * (2.6 + index), seed + 5 * index, 6) + ridgeSlope * (x - 0.5) * (1.1 + 0.4 * index);
      return horizon - ridgeHeight * elevation * (1 - 0.22 * index);
    }),
  );

  function shadeLand(x: number, y: number): Color {
    const depth = y / horizon;
    const sunDistance = Math.hypot(((x - sunX) * width) / height, y - sunY);
    let color = depth < 0.6 ? mixColors(zenith, middle, depth / 0.6) : mixColors(middle, haze, (depth - 0.6) / 0.4);
    color = mixColors(color, haze, (computeNoise(3 * x + seed, 13 * y, 4) - 0.54) * 2.4);
    color = mixColors(color, sun, 0.75 * Math.exp(-7 * sunDistance));
    color = mixColors(color, sun, (SUN_RADIUS - sunDistance) * height * 0.4);
    ridgeTops[clamp(Math.round(x * width), 0, width - 1)]!.forEach((top, index) => {
      if (y < top) return;
      const clarity = 0.32 + 0.22 * index - 0.9 * (y - top) + 0.12 * (computeNoise(30 * x + 20 * y, 22 * y, 3) - 0.5);
      color = mixColors(color, mixColors(middle, ridge, clarity), (y - top) * height);
    });
    return color;
  }

  function shadeWater(x: number, y: number): Color {
    const depth = (y - horizon) / (1 - horizon);
    const ripple = computeNoise(((x - 0.5) * 9) / (depth + 0.25), 60 / (depth + 0.35), 3) - 0.5;
    const reflection = shadeLand(x + 0.05 * ripple * depth, Math.max(0, 2 * horizon - y + 0.09 * ripple * depth));
    const glitter = Math.exp(-(((x - sunX) / (0.035 + 0.1 * depth)) ** 2)) * (4 * ripple + 0.15) * (1 - 0.6 * depth);
    return mixColors(mixColors(reflection, water, 0.28 + 0.5 * depth - 0.3 * ripple), sun, glitter);
  }

  const data = Buffer.alloc(4 * width * height);
  for (let row = 0; row < height; row++) {
    const shadePixel = row / height < horizon ? shadeLand : shadeWater;
    for (let column = 0; column < width; column++)
      data.set(shadePixel(column / width, row / height), 4 * (row * width + column));
  }
  return encode({ data, width, height }, JPEG_QUALITY).data;
}
