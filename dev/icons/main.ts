import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE, pictures, renderPng } from './pictures';

for (const picture of pictures) {
  const file = path.join(MOBILE, picture.file);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, renderPng(picture));
}
process.stdout.write(`Drew ${pictures.length} icons and launch images.\n`);
