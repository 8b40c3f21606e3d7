const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const root = path.resolve(__dirname, '..');
const envFile = path.resolve(root, process.env.ENV_FILE || '.env');
const settings = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {};

// The file also holds the server's secrets, so this one value is all that Babel is handed.
process.env.PRICE_SERVICE_URL ||= settings.PRICE_SERVICE_URL ?? '';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(root, 'node_modules'), path.join(root, 'pricing')],
  // The address is compiled in, so a new one must not meet the old one's cache.
  cacheVersion: process.env.PRICE_SERVICE_URL,
});
