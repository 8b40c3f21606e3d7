module.exports = {
  ...require('../../jest.node'),
  // A cold release bundle takes minutes on a slow machine, and uses every core it is given.
  maxWorkers: 1,
  testTimeout: 900_000,
  // Comparing images calls Math for every pixel, and Jest's globals are slow to reach.
  sandboxInjectedGlobals: ['Math'],
};
