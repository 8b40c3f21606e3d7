import path from 'node:path';

// This file and the bundles in dist/ are equally deep, so the paths hold for both.
export const MIGRATIONS_DIR = path.join(__dirname, '../migrations');
export const ENV_FILE = path.join(__dirname, '../../.env');
