/**
 * Generates `assets/mark.svg` and `assets/icons/` from `MARK_PATH`.
 * Usage: npx tsx scripts/generate-icons.ts
 */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { MARK_PATH, MARK_VIEW_BOX_SIZE } from '../src/presentation/components/art/mark-path';

interface IconDesign {
  /** SVG markup that covers the canvas including `BLEED`. */
  background: string;
  markColor: string;
  /** Fill of a disc behind the mark, for multicoloured backgrounds. */
  discColor?: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const ICONS_DIRECTORY = path.join(ASSETS_DIRECTORY, 'icons');

/** Width and height of an icon's visible area, in SVG user units. */
const CANVAS_SIZE = 100;
const CANVAS_CENTER = CANVAS_SIZE / 2;
/** An adaptive icon layer is 108 dp wide and the launcher shows its central 72 dp. */
const BLEED = (CANVAS_SIZE * (108 / 72 - 1)) / 2;
const BLEED_SIZE = CANVAS_SIZE + 2 * BLEED;
const CANVAS_VIEW_BOX = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`;
const ADAPTIVE_VIEW_BOX = `${-BLEED} ${-BLEED} ${BLEED_SIZE} ${BLEED_SIZE}`;

const MARK_SIZE = 64;
const DISC_RADIUS = 35;
const MARK_SIZE_ON_DISC = 50;
/** The mark is widest at its base, so optical centring shifts it up by this fraction of its size. */
const MARK_OFFSET_RATIO = 0.05;

/** Output widths and heights in pixels. `adaptive` is 108 dp at xxxhdpi. */
const PIXEL_SIZES = { ios: 1024, adaptive: 432, preview: 180, notification: 96, splash: 1024 };

const WHITE = '#FFFFFF';
const PRIMARY_LIGHT = '#B5380A';
const PRIMARY_DARK = '#FF8F52';
const USA_BLUE = '#1F2F63';
const USA_RED = '#B22234';

const ICON_DESIGNS: Record<string, IconDesign> = {
  ember: { background: drawGradient(['#E8621A', '#A32A08']), markColor: WHITE },
  charcoal: { background: drawGradient(['#302722', '#15100D']), markColor: PRIMARY_DARK },
  smoke: { background: drawGradient(['#8B949D', '#515962']), markColor: WHITE },
  sage: { background: drawGradient(['#7A9A74', '#3C5C43']), markColor: WHITE },
  sunset: { background: drawGradient(['#F58A38', '#D1335F', '#55217A']), markColor: WHITE },
  paper: { background: drawFill('#F7EFE7'), markColor: PRIMARY_LIGHT },
  midnight: { background: drawGradient(['#223A70', '#0A1128']), markColor: '#9CC3F2' },
  pride: {
    background: drawStripes(['#E40303', '#FF8C00', '#FFED00', '#008026', '#24408E', '#732982']),
    markColor: '#221712',
    discColor: WHITE,
  },
  italy: { background: drawItalianFlag(), markColor: WHITE, discColor: '#221712' },
  usa: { background: drawUsaFlag(), markColor: USA_RED, discColor: WHITE },
};

function drawFill(fill: string): string {
  return `<rect x="${-BLEED}" y="${-BLEED}" width="${BLEED_SIZE}" height="${BLEED_SIZE}" fill="${fill}"/>`;
}

function drawGradient(colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const vector = `x1="${CANVAS_SIZE * 0.3}" y1="0" x2="${CANVAS_SIZE * 0.7}" y2="${CANVAS_SIZE}"`;
  return `<linearGradient id="gradient" gradientUnits="userSpaceOnUse" ${vector}>${stops.join('')}</linearGradient>${drawFill('url(#gradient)')}`;
}

/** Draws horizontal stripes of equal visible height. The first and last extend into the bleed. */
function drawStripes(colors: string[]): string {
  const stripes = colors.map((color, index) => {
    const top = index === 0 ? -BLEED : (index * CANVAS_SIZE) / colors.length;
    return `<rect x="${-BLEED}" y="${top}" width="${BLEED_SIZE}" height="${BLEED_SIZE}" fill="${color}"/>`;
  });
  return stripes.join('');
}

function drawItalianFlag(): string {
  const stripes = drawStripes(['#009246', WHITE, '#CE2B37']);
  return `<g transform="rotate(-90 ${CANVAS_CENTER} ${CANVAS_CENTER})">${stripes}</g>`;
}

function drawUsaFlag(): string {
  const stripeColors = Array.from({ length: 13 }, (_, index) =>
    index % 2 === 0 ? USA_RED : WHITE,
  );
  const cantonSize = BLEED + (CANVAS_SIZE * 7) / stripeColors.length;
  const canton = `<rect x="${-BLEED}" y="${-BLEED}" width="${cantonSize}" height="${cantonSize}" fill="${USA_BLUE}"/>`;
  const starCenters = ['7 45', '8 33', '13 22', '22 13', '33 8', '45 7', '10 10'];
  const stars = starCenters.map(
    (center) =>
      `<path transform="translate(${center})" d="M0-3.6 2.1 2.9-3.4-1.1H3.4L-2.1 2.9Z" fill="${WHITE}"/>`,
  );
  return drawStripes(stripeColors) + canton + stars.join('') + drawDisc(USA_BLUE, DISC_RADIUS + 2);
}

function drawDisc(color: string, radius: number): string {
  return `<circle cx="${CANVAS_CENTER}" cy="${CANVAS_CENTER}" r="${radius}" fill="${color}"/>`;
}

function drawMark(color: string): string {
  return `<path fill="${color}" fill-rule="evenodd" d="${MARK_PATH}"/>`;
}

function drawCenteredMark(color: string, size: number): string {
  const left = CANVAS_CENTER - size / 2;
  const top = left - size * MARK_OFFSET_RATIO;
  return `<g transform="translate(${left} ${top}) scale(${size / MARK_VIEW_BOX_SIZE})">${drawMark(color)}</g>`;
}

function drawForeground({ markColor, discColor }: IconDesign): string {
  if (discColor === undefined) {
    return drawCenteredMark(markColor, MARK_SIZE);
  }
  return drawDisc(discColor, DISC_RADIUS) + drawCenteredMark(markColor, MARK_SIZE_ON_DISC);
}

function createSvg(markup: string, viewBox: string, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${markup}</svg>\n`;
}

function createMarkSvg(color: string, size: number): string {
  return createSvg(drawMark(color), `0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}`, size);
}

function renderSvg(svg: string): Sharp {
  return sharp(Buffer.from(svg));
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = path.join(ICONS_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeIconSet(iconId: string, design: IconDesign): Promise<void> {
  const foreground = drawForeground(design);
  const icon = design.background + foreground;
  const iosSvg = createSvg(icon, CANVAS_VIEW_BOX, PIXEL_SIZES.ios);
  const previewSvg = createSvg(icon, CANVAS_VIEW_BOX, PIXEL_SIZES.preview);
  const foregroundSvg = createSvg(foreground, ADAPTIVE_VIEW_BOX, PIXEL_SIZES.adaptive);
  const backgroundSvg = createSvg(design.background, ADAPTIVE_VIEW_BOX, PIXEL_SIZES.adaptive);

  await writePng(`${iconId}/ios.png`, renderSvg(iosSvg).removeAlpha());
  await writePng(`${iconId}/preview.png`, renderSvg(previewSvg).removeAlpha());
  await writePng(`${iconId}/android-foreground.png`, renderSvg(foregroundSvg));
  await writePng(`${iconId}/android-background.png`, renderSvg(backgroundSvg).removeAlpha());
}

async function generateIcons(): Promise<void> {
  for (const [iconId, design] of Object.entries(ICON_DESIGNS)) {
    await writeIconSet(iconId, design);
  }

  const monochromeSvg = createSvg(
    drawCenteredMark(WHITE, MARK_SIZE),
    ADAPTIVE_VIEW_BOX,
    PIXEL_SIZES.adaptive,
  );
  await writePng('android-monochrome.png', renderSvg(monochromeSvg));
  await writePng('notification.png', renderSvg(createMarkSvg(WHITE, PIXEL_SIZES.notification)));
  await writePng('splash-light.png', renderSvg(createMarkSvg(PRIMARY_LIGHT, PIXEL_SIZES.splash)));
  await writePng('splash-dark.png', renderSvg(createMarkSvg(PRIMARY_DARK, PIXEL_SIZES.splash)));
  await writeFile(
    path.join(ASSETS_DIRECTORY, 'mark.svg'),
    createMarkSvg(PRIMARY_LIGHT, MARK_VIEW_BOX_SIZE),
  );
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
