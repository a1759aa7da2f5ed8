import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { addCompileHint } from "./compileHints";
import { writeServiceWorker } from "./serviceWorker";

/** It goes in a meta tag: sent as a header, it would also stop the service worker from caching. */
const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "worker-src 'self'",
  "manifest-src 'self'",
  "img-src 'self' blob: data:",
  "font-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "connect-src 'none'",
  "form-action 'none'",
  "base-uri 'none'",
].join("; ");

execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "export", "--platform", "web", ...process.argv.slice(2)],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  },
);

const files = readdirSync("dist", { recursive: true, encoding: "utf8" });
for (const file of files) if (file.endsWith(".js")) addCompileHint(`dist/${file}`);

const fonts = files.filter((file) => file.endsWith(".ttf"));
const tags = [
  `<meta http-equiv="Content-Security-Policy" content="${POLICY}" />`,
  `<meta name="service-worker" content="/sw.js" />`,
  ...fonts.map(
    (file) => `<link rel="preload" as="font" crossorigin href="/${file.replaceAll("\\", "/")}" />`,
  ),
];
const page = readFileSync("dist/index.html", "utf8");
writeFileSync("dist/index.html", page.replace("<title>", `${tags.join("\n    ")}\n    <title>`));

void writeServiceWorker("dist");
