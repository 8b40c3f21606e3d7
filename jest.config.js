module.exports = {
  projects: ['<rootDir>/pricing', '<rootDir>/backend', '<rootDir>/mobile', '<rootDir>/dev'],
  testTimeout: 120_000,
};
