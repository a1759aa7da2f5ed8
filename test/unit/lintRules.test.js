import { spawnSync } from "node:child_process";
import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, relative } from "node:path";

const ROOT = join(__dirname, "../..");
const PATHS = "import/no-restricted-paths";
const IMPORTS = "no-restricted-imports";
const GLOBALS = "no-restricted-globals";
const PROPERTIES = "no-restricted-properties";
const SYNTAX = "no-restricted-syntax";

const REFUSED = [
  ["src/ceph/a.ts", "void [2, 1].toSorted();", PROPERTIES],
  ["src/ceph/a.ts", "void Object.groupBy([], String);", PROPERTIES],
  ["src/ceph/a.ts", "void Uint8Array.fromBase64('');", PROPERTIES],
  ["src/ceph/a.ts", "void new Intl.PluralRules();", PROPERTIES],
  ["src/ceph/a.ts", "void new Map().values().map(String);", SYNTAX],
  ["src/ceph/a.ts", "void new TextDecoder('latin1');", SYNTAX],
  ["src/ceph/a.ts", "void crypto.randomUUID();", GLOBALS],
  ["App.tsx", "void document.title;", GLOBALS],
  ["index.tsx", "console.log();", "no-console"],
  ["src/hook/a.ts", "void fetch;", GLOBALS],
  ["src/hook/a.ts", "void globalThis.WebSocket;", GLOBALS],
  ["src/device/phone/a.ts", "import { Alert } from 'react-native';", IMPORTS],

  ["src/ceph/a.ts", "import 'react';", IMPORTS],
  ["src/ceph/a.ts", "import 'expo-font';", IMPORTS],
  ["src/ceph/a.ts", "import '@reduxjs/toolkit';", IMPORTS],
  ["src/ceph/a.ts", "import '@nozbe/watermelondb';", IMPORTS],
  ["src/db/a.ts", "import 'expo-crypto';", IMPORTS],
  ["src/view/one/a.ts", "import 'expo-file-system';", IMPORTS],
  ["src/view/one/a.ts", "import { routes } from '../../router/routes';", IMPORTS],

  ["src/assets/a.ts", "import '../ceph/a';", PATHS],
  ["src/ceph/a.ts", "import '../device/a';", PATHS],
  ["src/device/a.ts", "import '../db/a';", PATHS],
  ["src/db/a.ts", "import '../redux/a';", PATHS],
  ["src/redux/a.ts", "import '../hook/a';", PATHS],
  ["src/components/a.ts", "import '../view/one/a';", PATHS],
  ["src/hook/a.ts", "import type { Routes } from '../router/routes';", PATHS],
  ["src/view/one/a.ts", "import '../../router/a';", PATHS],
  ["src/view/two/a.ts", "import '../one/a';", PATHS],
  ["src/router/a.ts", "import '../../App';", PATHS],
  ["src/db/a.ts", "import '../device/phone/a';", PATHS],
  ["src/device/a.ts", "import './browser/a';", PATHS],
  ["src/device/browser/a.ts", "import '../phone/a';", PATHS],
  ["App.tsx", "import './src/device/phone/a';", PATHS],
  ["index.tsx", "import './src/device/browser/a';", PATHS],
  ["index.web.tsx", "import './dev/a';", PATHS],
  ["src/db/a.ts", "import '../../test/unit/a';", PATHS],

  ["test/browser/a.js", "jest.fn();", "no-undef"],
];

const ALLOWED = [
  ["src/ceph/a.ts", "void Object.values({}).map(String);"],
  ["src/ceph/a.ts", "void new TextDecoder('utf-8');"],
  ["src/redux/a.ts", "setTimeout(() => performance.now());"],
  ["src/device/browser/a.ts", "void [document.title, crypto.randomUUID()].toSorted();"],
  ["src/device/phone/a.ts", "import 'expo-file-system';"],
  ["src/device/phone/b.ts", "import './a';"],
  ["src/ceph/a.ts", "import '../assets/a';"],
  ["src/db/a.ts", "import '../device/a';"],
  ["src/components/a.ts", "import '../hook/a';"],
  ["src/hook/a.ts", "import '../components/a';"],
  ["src/hook/a.ts", "import '../redux/a';"],
  ["src/view/one/components/a.ts", "import '../a';"],
  ["src/view/two/a.ts", "import type { Routes } from '../../router/routes';"],
  ["src/router/a.ts", "import '../view/one/a';"],
  ["src/router/routes.ts", "export const routes = {};"],
  ["index.tsx", "import './src/device/phone/a';"],
  ["index.web.tsx", "import './src/device/browser/a';"],
  ["dev/a.ts", "console.log([2, 1].toSorted());"],
  ["test/unit/a.js", "jest.fn();"],
];

const linesOf = (file) =>
  [...REFUSED, ...ALLOWED].filter(([name]) => name === file).map(([, code]) => code);

let project;
let results;

// The import rules look only at files that exist, so the examples make up a small project.
beforeAll(() => {
  project = realpathSync(mkdtempSync(join(tmpdir(), "acetate-lint-")));
  symlinkSync(join(ROOT, "node_modules"), join(project, "node_modules"), "junction");
  for (const file of ["eslint.config.js", "package.json"]) {
    copyFileSync(join(ROOT, file), join(project, file));
  }
  for (const [file] of [...REFUSED, ...ALLOWED]) {
    mkdirSync(dirname(join(project, file)), { recursive: true });
    writeFileSync(join(project, file), linesOf(file).join("\n"));
  }

  const eslint = join(ROOT, "node_modules/eslint/bin/eslint.js");
  const run = spawnSync(process.execPath, [eslint, "--quiet", "--format", "json", "."], {
    cwd: project,
    encoding: "utf8",
  });
  if (!run.stdout) throw new Error(run.stderr);
  results = JSON.parse(run.stdout);
}, 60_000);

afterAll(() => rmSync(project, { recursive: true }));

const errorsOn = (file, code) =>
  results
    .filter(({ filePath }) => relative(project, filePath) === join(file))
    .flatMap(({ messages }) => messages)
    .filter(({ line, fatal }) => fatal || line === linesOf(file).indexOf(code) + 1)
    .map(({ ruleId }) => ruleId);

test.each(REFUSED)("%s may not hold %s", (file, code, rule) => {
  expect(errorsOn(file, code)).toContain(rule);
});

test.each(ALLOWED)("%s may hold %s", (file, code) => {
  expect(errorsOn(file, code)).toEqual([]);
});
