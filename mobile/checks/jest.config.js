// A cold release bundle takes minutes on a slow machine, and uses every core it is given.
module.exports = { ...require('../../jest.node'), maxWorkers: 1, testTimeout: 900_000 };
