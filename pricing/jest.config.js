module.exports = { ...require('../jest.node'), displayName: 'pricing' };
