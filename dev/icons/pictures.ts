import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

export interface Picture {
  /** Relative to mobile/. */
  file: string;
  svg: string;
  pixels: number;
  /** The App Store refuses an icon that has an alpha channel. */
  opaque?: boolean;
}

export const MOBILE = path.resolve(__dirname, '../../mobile');

const ANDROID = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS = 'ios/Mennyi/Images.xcassets';
const IOS_ICON_PIXELS = [40, 58, 60, 80, 87, 120, 180, 1024];

/** Android 12's splash screen takes a square of this many points, and shows its middle two thirds. */
const WORDMARK_POINTS = 288;

function square(corner: number, side: number, content: string): string {
  const viewBox = [corner, corner, side, side].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

const icon = readFileSync(path.join(MOBILE, 'assets/icon.svg'), 'utf8');
const mark = `<defs>${icon}</defs><use href="#mark"/>`;
const roundIcon = square(-3, 78, `<circle cx="36" cy="36" r="36"/>${mark}`);
// A launcher shows the middle 72 of an adaptive icon's 108 points.
const adaptiveMark = square(-18, 108, mark);
const wordmark = square(
  -WORDMARK_POINTS / 2,
  WORDMARK_POINTS,
  `<text font-family="Geist" font-weight="900" font-size="40" fill="#fff"
     text-anchor="middle" dominant-baseline="central">Mennyi</text>`,
);

export const pictures: Picture[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    { file: `${ANDROID}/mipmap-${density}/ic_launcher.png`, svg: roundIcon, pixels: 48 * scale },
    {
      file: `${ANDROID}/mipmap-${density}/ic_launcher_mark.png`,
      svg: adaptiveMark,
      pixels: 108 * scale,
    },
    {
      file: `${ANDROID}/drawable-${density}/wordmark.png`,
      svg: wordmark,
      pixels: WORDMARK_POINTS * scale,
    },
  ]),
  ...IOS_ICON_PIXELS.map(pixels => ({
    file: `${IOS}/AppIcon.appiconset/icon-${pixels}.png`,
    svg: icon,
    pixels,
    opaque: true,
  })),
  ...[1, 2, 3].map(scale => ({
    file: `${IOS}/Wordmark.imageset/wordmark-${WORDMARK_POINTS * scale}.png`,
    svg: wordmark,
    pixels: WORDMARK_POINTS * scale,
  })),
];

const RGB = 2;

export function renderPng({ svg, pixels, opaque }: Picture): Buffer {
  const png = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: {
      loadSystemFonts: false,
      fontFiles: [path.join(MOBILE, 'assets/fonts/Geist-Black.ttf')],
    },
  })
    .render()
    .asPng();
  return opaque ? PNG.sync.write(PNG.sync.read(png), { colorType: RGB }) : png;
}
