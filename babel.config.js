// A worklet's source text is needed only by the native UI runtime. The plugin mutates explicit
// options for each file, which would invalidate Jest's cache, so the phones use the preset's default.
const WEB_CONFIG = {
  presets: [['babel-preset-expo', { worklets: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = function createBabelConfig(api) {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return isWeb ? WEB_CONFIG : { presets: ['babel-preset-expo'] };
};
