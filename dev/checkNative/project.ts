import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";

const CHECKOUT = join(__dirname, "../..");
const PREBUILD_INPUTS = ["app.json", "package.json", "plugins", "src/assets"];

/** The generated projects, and what autolinking will add to them. All paths are absolute. */
export interface NativeProject {
  root: string;
  reactNative: string;
  androidLibraries: { name: string; folder: string }[];
  podspecs: string[];
}

/** Each check is named for what it holds true, and throws if that is not so. */
export type Checks = Record<string, (project: NativeProject) => void | Promise<void>>;

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  reactNativePath: string;
  dependencies: Record<
    string,
    { name: string; platforms: { android?: { sourceDir: string }; ios?: { podspecPath: string } } }
  >;
}

export function generateProject(root: string): NativeProject {
  for (const input of PREBUILD_INPUTS) {
    cpSync(join(CHECKOUT, input), join(root, input), { recursive: true });
  }
  symlinkSync(join(CHECKOUT, "node_modules"), join(root, "node_modules"), "junction");

  const expo = (program: string, ...args: string[]) =>
    execFileSync(process.execPath, [join(root, "node_modules/expo/bin", program), ...args], {
      cwd: root,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
      stdio: "pipe",
    });
  const autolinked = <T>(command: string, platform: string): T =>
    JSON.parse(expo("autolinking", command, "--platform", platform, "--json"));

  expo("cli", "prebuild", "--no-install");
  const { modules } = autolinked<ExpoModules>("resolve", "android");
  const android = autolinked<ReactNativeModules>("react-native-config", "android");
  const ios = autolinked<ReactNativeModules>("react-native-config", "ios");

  return {
    root,
    reactNative: android.reactNativePath,
    androidLibraries: [
      ...modules.flatMap(({ packageName, projects = [] }) =>
        projects.map(({ sourceDir }) => ({ name: packageName, folder: sourceDir })),
      ),
      ...Object.values(android.dependencies).flatMap(({ name, platforms }) =>
        platforms.android ? { name, folder: platforms.android.sourceDir } : [],
      ),
    ],
    podspecs: Object.values(ios.dependencies).flatMap(
      ({ platforms }) => platforms.ios?.podspecPath ?? [],
    ),
  };
}

export const read = (...path: string[]): string => readFileSync(join(...path), "utf8");

export const filesUnder = (folder: string, pattern: RegExp): string[] =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));

export const readAll = (files: string[]): string => files.map((file) => read(file)).join("\n");

export const distinctMatches = (text: string, pattern: RegExp): string[] => [
  ...new Set(text.match(pattern)),
];

export function requireNone(found: string[], problem: string): void {
  if (found.length > 0) throw new Error(`${problem}: ${found.join(", ")}`);
}
