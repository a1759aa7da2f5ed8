const { readdirSync } = require("node:fs");
const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so that the case list waits for nothing else. The other screens
// and the case file reader load ahead of need, and run their imports then, so that a tap need not.
const source = join(__dirname, "src");
const blockList = Object.fromEntries(
  readdirSync(source, { recursive: true })
    .filter((file) => /^(view|components|ceph.caseFile)/.test(file) && !file.includes("caseList"))
    .map((file) => [join(source, file), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
