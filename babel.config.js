module.exports = api => {
  // Jest has no compiled stylesheet, so it needs only the worklets plugin that NativeWind's preset includes.
  if (api.env('test')) {
    return { presets: ['module:@react-native/babel-preset'], plugins: ['react-native-worklets/plugin'] };
  }
  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [['module:react-native-dotenv', { quiet: true }]],
  };
};
