module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin has to be the last one.
    'react-native-worklets/plugin',
  ],
};
