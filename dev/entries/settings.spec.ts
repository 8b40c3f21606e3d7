import { parseSettings } from '@mennyi/backend/src/config/settings';
import { parse } from 'dotenv';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { devSettingsSchema } from './settings';

it('runs alike with an unchanged copy of .env.example and with no .env', () => {
  const example = parse(readFileSync(path.join(__dirname, '../../.env.example')));
  expect(parseSettings(devSettingsSchema, example)).toEqual(parseSettings(devSettingsSchema, {}));
  expect(example).toMatchObject({
    TEST_DATABASE_URL: '',
    CHROMIUM_PATH: '',
    POSTGRES_PASSWORD: '',
  });
});
