const { defineConfig } = require("@playwright/test");
const { launchOptions } = require("./dev/chromium");
const { PHONE } = require("./dev/driver/profiles");

module.exports = defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions, actionTimeout: 20_000 },
});
