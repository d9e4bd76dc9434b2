import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { APP_ICON_IDS } from '@domain/icons/app-icon';
import { getContrastRatio } from '@test/contrast';

const ICONS_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'icons');
const DISC_ICON_IDS = ['pride', 'italy', 'usa'];
const IOS_ICON_SIZE = 1024;
/** Android guarantees that the central 66 dp circle of a 108 dp layer is never masked. */
const SAFE_ZONE_RADIUS_RATIO = 33 / 108;

interface Point {
  x: number;
  y: number;
}

/** A point inside the flame, in the mark's 100 by 100 view box. */
const FLAME_POINT: Point = { x: 52, y: 28 };
/** Points just outside the mark's outline and inside its cut-outs, in the same view box. */
const SURROUNDING_POINTS: Point[] = [
  { x: 50, y: 1 },
  { x: 38, y: 12 },
  { x: 26, y: 26 },
  { x: 18, y: 48 },
  { x: 66, y: 16 },
  { x: 82, y: 48 },
  { x: 50, y: 56 },
  { x: 9, y: 84 },
  { x: 55, y: 79 },
  { x: 91, y: 84 },
  { x: 50, y: 101 },
];

function openIcon(relativePath: string): Sharp {
  return sharp(path.join(ICONS_DIRECTORY, relativePath));
}

/** Maps `point` from the mark's view box to a pixel of the iOS icon `iconId`. */
function getPixelPosition(iconId: string, point: Point): Point {
  const markSize = IOS_ICON_SIZE * (DISC_ICON_IDS.includes(iconId) ? 0.5 : 0.64);
  return {
    x: Math.round(IOS_ICON_SIZE / 2 + ((point.x - 50) / 100) * markSize),
    y: Math.round(IOS_ICON_SIZE / 2 + ((point.y - 55) / 100) * markSize),
  };
}

/** Returns the color at `position` in the RGB `pixels` of an iOS icon. */
function getPixelColor(pixels: Buffer, position: Point): number[] {
  const offset = (position.y * IOS_ICON_SIZE + position.x) * 3;
  return [...pixels.subarray(offset, offset + 3)];
}

async function measureMinimumContrast(iconId: string): Promise<number> {
  const pixels = await openIcon(`${iconId}/ios.png`).raw().toBuffer();
  const markColor = getPixelColor(pixels, getPixelPosition(iconId, FLAME_POINT));
  const contrastRatios = SURROUNDING_POINTS.map((point) =>
    getContrastRatio(markColor, getPixelColor(pixels, getPixelPosition(iconId, point))),
  );
  return Math.min(...contrastRatios);
}

/** Returns the largest distance of a visible pixel from the centre, divided by the image width. */
async function measureContentRadiusRatio(relativePath: string): Promise<number> {
  const { data, info } = await openIcon(relativePath)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const radius = data.reduce((maximum, alpha, index) => {
    const x = (index % info.width) - info.width / 2;
    const y = Math.floor(index / info.width) - info.height / 2;
    return alpha === 0 ? maximum : Math.max(maximum, Math.hypot(x, y));
  }, 0);
  return radius / info.width;
}

describe.each(APP_ICON_IDS)('the %s icon', (iconId) => {
  it('is 1024 pixels square on iOS', async () => {
    expect(await openIcon(`${iconId}/ios.png`).metadata()).toMatchObject({
      width: IOS_ICON_SIZE,
      height: IOS_ICON_SIZE,
    });
  });

  it('has no alpha channel on iOS', async () => {
    expect(await openIcon(`${iconId}/ios.png`).metadata()).toMatchObject({ hasAlpha: false });
  });

  it('has a contrast of at least 3:1 between the mark and its surroundings', async () => {
    expect(await measureMinimumContrast(iconId)).toBeGreaterThanOrEqual(3);
  });

  it('keeps the Android foreground inside the safe zone', async () => {
    expect(await measureContentRadiusRatio(`${iconId}/android-foreground.png`)).toBeLessThanOrEqual(
      SAFE_ZONE_RADIUS_RATIO,
    );
  });
});

it('keeps the Android monochrome layer inside the safe zone', async () => {
  expect(await measureContentRadiusRatio('android-monochrome.png')).toBeLessThanOrEqual(
    SAFE_ZONE_RADIUS_RATIO,
  );
});
