module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod needs it.
    '@babel/plugin-transform-export-namespace-from',
    // Must come last.
    'react-native-worklets/plugin',
  ],
};
