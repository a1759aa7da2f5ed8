import { join } from "node:path";
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

// Excluding `root`, where the database lies, does not cover the other domains inside it.
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const EXCLUDE_ALL = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };

/** From Android 12, `allowBackup: false` no longer stops a transfer to another device. */
const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml/no_extraction.xml"),
        xml: {
          "data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL },
        },
      });
      return mod;
    },
  ]);

const withExtractionRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/no_extraction";
    return mod;
  });

const EXCLUDE_DOCUMENTS = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Could not exclude Documents from backups: %@", error.localizedDescription)
    }`;

/** Documents holds the films and the database. It is marked at every launch, before any write. */
const withDocumentsExcluded: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "exclude-documents-from-backups",
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "    //",
    }).contents;
    return mod;
  });

const withoutBackups: ConfigPlugin = (config) =>
  withPlugins(config, [withExtractionRules, withExtractionRulesInManifest, withDocumentsExcluded]);

export default withoutBackups;
