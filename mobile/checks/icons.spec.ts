import { readFileSync } from 'node:fs';
import { pictures, renderPng } from '@mennyi/dev/icons/pictures';
import { PNG } from 'pngjs';
import { inMobile, read } from './project';

const APP_ICON = 'ios/Mennyi/Images.xcassets/AppIcon.appiconset';
/** Of 255: processors may round a smoothed edge differently. */
const TOLERANCE = 16;

const { images: iosSlots } = JSON.parse(read(APP_ICON, 'Contents.json')) as {
  images: { filename: string; size: string; scale: string }[];
};

it.each(pictures)('$file is what `npm run icons` draws', picture => {
  const committed = PNG.sync.read(readFileSync(inMobile(picture.file)));
  const drawn = PNG.sync.read(renderPng(picture));
  expect([committed.width, committed.height]).toEqual([picture.pixels, picture.pixels]);

  const differs = committed.data.some(
    (value, index) => Math.abs(value - drawn.data.readUInt8(index)) > TOLERANCE,
  );
  expect(differs).toBe(false);
});

it.each(iosSlots)(
  'the iOS icon fills $size at $scale, without alpha',
  ({ filename, size, scale }) => {
    const { width, alpha } = PNG.sync.read(readFileSync(inMobile(APP_ICON, filename)));

    expect({ width, alpha }).toEqual({ width: parseFloat(size) * parseFloat(scale), alpha: false });
  },
);
