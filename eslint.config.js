const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", "test-results"] },
  expo,
  prettier,
]);
