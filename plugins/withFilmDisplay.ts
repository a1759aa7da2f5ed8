import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const withFilmDisplay: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    // The largest film is 100 MB once decoded, and its case file 60 MB.
    application.$["android:largeHeap"] = "true";
    // On a phone set to Arabic or Hebrew, React Native would swap `left` and `right`, which moves
    // the film away from its landmarks and reverses the nudge arrows.
    application.$["android:supportsRtl"] = "false";
    return mod;
  });

export default withFilmDisplay;
