import { join } from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

/** `blockedPermissions` would also take INTERNET from development builds, which need Metro. */
const withoutInternetInRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        xml: {
          manifest: {
            $: {
              "xmlns:android": "http://schemas.android.com/apk/res/android",
              "xmlns:tools": "http://schemas.android.com/tools",
            },
            "uses-permission": {
              $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" },
            },
          },
        },
      });
      return mod;
    },
  ]);

/** The WebView that lays out reports sends usage figures through the system, not the app. */
const withoutWebViewMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      "android.webkit.WebView.MetricsOptOut",
      "true",
    );
    return mod;
  });

const withOfflineRelease: ConfigPlugin = (config) =>
  withPlugins(config, [withoutInternetInRelease, withoutWebViewMetrics]);

export default withOfflineRelease;
