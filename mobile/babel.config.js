const path = require('node:path');

const ENTRY = path.join(__dirname, 'index.js');

/** Compiles in the address that metro.config.js has put in the environment. */
function priceServiceUrl(api) {
  const address = api.cache.using(() => process.env.PRICE_SERVICE_URL ?? '');
  const isHttps = /^https:\/\/\S+$/.test(address) && URL.canParse(address);
  if (!api.env('development') && !isHttps) {
    throw new Error(
      `A release needs an https:// address in PRICE_SERVICE_URL, but it is "${address}". ` +
        'Set it in the environment or in the root .env.',
    );
  }
  return {
    plugins: [['module:react-native-dotenv', { allowlist: ['PRICE_SERVICE_URL'], quiet: true }]],
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod needs it.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
  // Only the entry point reads configuration.
  overrides: [{ test: file => file === ENTRY, presets: [priceServiceUrl] }],
};
