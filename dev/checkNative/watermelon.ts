import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import {
  distinctMatches,
  filesUnder,
  read,
  readAll,
  requireNone,
  type Checks,
  type NativeProject,
} from "./project";

const androidSource = (module: string) =>
  readAll(filesUnder(join(module, "src/main"), /\.(java|kt)$/));

/** The folder that Gradle builds WatermelonDB from. */
function androidModule({ root, androidLibraries }: NativeProject): string {
  const [library, ...twins] = androidLibraries.filter(({ name }) => name === "@nozbe/watermelondb");
  assert(library && twins.length === 0, "It is not autolinked exactly once");
  const copy = read(root, "android/settings.gradle").match(
    /autolinkLibrariesFromCommand.*project\(':nozbe_watermelondb'\)\.projectDir = new File\(rootDir, '(\w+)'\)/s,
  )?.[1];
  return copy ? join(root, "android", copy) : library.folder;
}

function pod({ podspecs }: NativeProject, name: string): string {
  const [podspec, ...twins] = podspecs.filter((path) => basename(path) === `${name}.podspec`);
  assert(podspec && twins.length === 0, `${name} is not autolinked exactly once`);
  return dirname(podspec);
}

export const watermelonChecks: Checks = {
  "WatermelonDB: is linked once, by autolinking alone": (project) => {
    androidModule(project);
    pod(project, "WatermelonDB");
    pod(project, "simdjson");
    const buildFiles = [
      "android/settings.gradle",
      "android/app/build.gradle",
      "ios/Podfile",
      "ios/Podfile.properties.json",
    ].map((file) => join(project.root, file));
    const text = readAll(buildFiles) + androidSource(join(project.root, "android/app"));
    requireNone(
      distinctMatches(text, /watermelondb-jsi|WatermelonDB\w*|simdjson/g),
      "The projects also link",
    );
  },

  "WatermelonDB: is built with no setting that breaks it": ({ root }) => {
    const settings =
      read(root, "android/gradle.properties") + read(root, "ios/Podfile.properties.json");
    requireNone(distinctMatches(settings, /kotlinVersion|useFrameworks/g), "The projects set");
  },

  "WatermelonDB: on Android, imports only classes that React Native has": (project) => {
    const source = [androidModule(project), join(project.root, "android/app")].map(androidSource);
    const classes = distinctMatches(
      source.join("\n"),
      /(?<=import )com\.facebook\.react(\.[a-z]+)*\.[A-Z]\w+/g,
    );
    assert(classes.includes("com.facebook.react.bridge.ReactMethod"), "Its source was not found");

    const generatedByGradle = /\.(PackageList|ReactNativeApplicationEntryPoint)$/;
    const java = join(project.reactNative, "ReactAndroid/src/main/java");
    const exists = (name: string) =>
      [".java", ".kt"].some((extension) => existsSync(join(java, ...name.split(".")) + extension));
    requireNone(
      classes.filter((name) => !generatedByGradle.test(name) && !exists(name)),
      "React Native lacks",
    );
  },

  "WatermelonDB: on iOS, uses only names that React Native declares": (project) => {
    const folder = join(pod(project, "WatermelonDB"), "native/ios");
    const names = distinctMatches(readAll(filesUnder(folder, /\.(h|mm?)$/)), /\bRCT\w+/g);
    assert(names.includes("RCT_EXPORT_MODULE"), "Its source was not found");

    const headers = readAll(filesUnder(join(project.reactNative, "React"), /\.h$/));
    const mereMentions = /\/\*[^]*?\*\/|\/\/.*|@class .*|#import .*|@interface \w+ \(\w*\)/g;
    const declared = new Set(headers.replace(mereMentions, "").match(/\bRCT\w+/g));
    requireNone(
      names.filter((name) => !declared.has(name)),
      "React Native lacks",
    );
  },

  "WatermelonDB: on Android, does not let the system delete a damaged database": (project) => {
    const calls = distinctMatches(androidSource(androidModule(project)), /\.openDatabase\(.*/g);
    assert(calls.length > 0, "The call that opens the database was not found");
    requireNone(
      calls.filter((call) => !call.includes("-> {}")),
      "No error handler in",
    );
  },
};
