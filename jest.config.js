const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "immer",
  "react-redux",
  "react-error-boundary",
  "image-meta",
];

const transform = (platform) => ({
  "\\.m?[jt]sx?$": [
    "babel-jest",
    {
      caller: { name: "metro", bundler: "metro", platform },
      plugins: ["@babel/plugin-transform-dynamic-import"],
    },
  ],
});
const transformIgnorePatterns = [`/node_modules/(?!(${untranspiled.join("|")}))`];

const screens = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/screens/**/*.test.js"],
  resolver: "react-native-worklets/jest/resolver.js",

  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  transform: transform(platform),
  transformIgnorePatterns,
});

module.exports = {
  projects: [
    {
      displayName: "unit",
      testMatch: ["<rootDir>/test/unit/**/*.test.js"],
      transform: transform("ios"),
      transformIgnorePatterns,
    },
    screens("ios"),
    screens("android"),
  ],
};
