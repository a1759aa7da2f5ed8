module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { reanimated: false }]],
    // The preset would add this plugin without options. A browser needs no copy of a worklet as text.
    plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: web }]],
  };
};
