module.exports = {
  ...require('../jest.node'),
  globalSetup: './support/globalSetup.ts',
  globalTeardown: './support/globalTeardown.ts',
  // Each worker runs a browser and a server.
  maxWorkers: 2,
  testTimeout: 300_000,
};
