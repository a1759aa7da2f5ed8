import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { read, requireNone, type Checks, type NativeProject } from "./project";

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } =
  AndroidConfig.Manifest;

type BuildType = "debug" | "release";

interface ExtractionRules {
  "data-extraction-rules"?: Record<
    string,
    { include?: unknown; exclude?: { $: { domain: string; path: string } }[] }[]
  >;
}

const manifestPath = (module: string, sourceSet: string) =>
  join(module, "src", sourceSet, "AndroidManifest.xml");

const appManifest = ({ root }: NativeProject, sourceSet = "main") =>
  readAndroidManifestAsync(manifestPath(join(root, "android/app"), sourceSet));

const application = async (project: NativeProject) =>
  getMainApplicationOrThrow(await appManifest(project)).$;

/** Each permission and who asks for it, merged as Gradle does: from the lowest priority up. */
async function mergedPermissions(project: NativeProject, buildType: BuildType) {
  const modules = [
    { name: "react-native", folder: join(project.reactNative, "ReactAndroid") },
    ...project.androidLibraries,
    { name: "the app", folder: join(project.root, "android/app") },
  ];
  const askedBy = new Map<string, string>();
  for (const { name, folder } of modules) {
    const paths = ["main", buildType].map((sourceSet) => manifestPath(folder, sourceSet));
    for (const path of paths.filter(existsSync)) {
      const { manifest } = (await XML.readXMLAsync({
        path,
      })) as AndroidConfig.Manifest.AndroidManifest;
      const entries = [manifest["uses-permission"], manifest["uses-permission-sdk-23"]];
      for (const { $ } of entries.flatMap((list) => list ?? [])) {
        if ($["tools:node"] === "remove") askedBy.delete($["android:name"]);
        else askedBy.set($["android:name"], name);
      }
    }
  }
  return askedBy;
}

export const androidChecks: Checks = {
  "Android: a release asks for no permission": async (project) => {
    const permissions = [...(await mergedPermissions(project, "release"))];
    requireNone(
      permissions.map(([permission, by]) => `${permission} (${by})`),
      "It asks for",
    );
  },

  "Android: a development build can reach Metro": async (project) => {
    const permissions = await mergedPermissions(project, "debug");
    assert(permissions.has("android.permission.INTERNET"), "It lacks INTERNET");
    const { manifest } = await appManifest(project, "debug");
    const cleartext = manifest.application?.[0]?.$["android:usesCleartextTraffic"];
    assert(cleartext === "true", "It may not use plain HTTP");
  },

  "Android: the WebView sends no usage figures": async (project) => {
    const optOut = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      await appManifest(project),
      "android.webkit.WebView.MetricsOptOut",
    );
    assert(optOut === "true", "MetricsOptOut is not set");
  },

  "Android: films and the database stay out of backups and transfers": async (project) => {
    const settings = await application(project);
    assert(settings["android:allowBackup"] === "false", "allowBackup is not false");
    const resource = settings["android:dataExtractionRules"];
    assert(resource, "The manifest names no dataExtractionRules");

    const xml = read(project.root, "android/app/src/main/res", `${resource.slice(1)}.xml`);
    const rules = ((await XML.parseXMLAsync(xml)) as ExtractionRules)["data-extraction-rules"];
    for (const route of ["cloud-backup", "device-transfer"]) {
      const { include, exclude = [] } = rules?.[route]?.[0] ?? {};
      assert(!include, `${route} has an include rule`);
      requireNone(
        ["root", "file"].filter(
          (domain) => !exclude.some(({ $ }) => $.domain === domain && $.path === "."),
        ),
        `${route} does not exclude`,
      );
    }
  },

  "Android: films get a large heap, any orientation and an unmirrored layout": async (project) => {
    const settings = await application(project);
    assert(settings["android:largeHeap"] === "true", "largeHeap is not true");
    assert(settings["android:supportsRtl"] === "false", "supportsRtl is not false");
    const activity = getMainActivityOrThrow(await appManifest(project)).$;
    assert(activity["android:screenOrientation"] === "unspecified", "The orientation is locked");
  },
};
