import assert from "node:assert/strict";
import { distinctMatches, read, requireNone, type Checks, type NativeProject } from "./project";

const infoPlist = ({ root }: NativeProject) => read(root, "ios/Acetate/Info.plist");
const xcodeProject = ({ root }: NativeProject) =>
  read(root, "ios/Acetate.xcodeproj/project.pbxproj");

/** The development launcher deletes its own text from releases, but only if it is unchanged. */
const stripsLocalNetworkText = (project: NativeProject) =>
  /NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/.test(infoPlist(project)) &&
  xcodeProject(project).includes("Delete :NSLocalNetworkUsageDescription");

export const iosChecks: Checks = {
  "iOS: a release has no usage description or entitlement": (project) => {
    const descriptions = distinctMatches(infoPlist(project), /\w+UsageDescription\w*/g).filter(
      (key) => !(key === "NSLocalNetworkUsageDescription" && stripsLocalNetworkText(project)),
    );
    const entitlements = read(project.root, "ios/Acetate/Acetate.entitlements");
    requireNone([...descriptions, ...distinctMatches(entitlements, /(?<=<key>)[^<]+/g)], "It has");
  },

  "iOS: films and the database stay out of backups and the Files app": (project) => {
    const marksDocuments =
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*return super\.application\(application, didFinish/s;
    assert(
      marksDocuments.test(read(project.root, "ios/Acetate/AppDelegate.swift")),
      "Documents is not excluded from backups at launch",
    );
    assert(
      !/(UIFileSharingEnabled|UISupportsDocumentBrowser)<\/key>\s*<true/.test(infoPlist(project)),
      "Documents is open to the Files app",
    );
  },

  "iOS: runs on iPhone and iPad, in any orientation": (project) => {
    const families = distinctMatches(xcodeProject(project), /(?<=TARGETED_DEVICE_FAMILY = ).*;/g);
    assert(families.join() === '"1,2";', "Not every configuration targets both");
    const [orientations = ""] =
      infoPlist(project).match(/UISupportedInterfaceOrientations<.*?<\/array>/s) ?? [];
    requireNone(
      ["Portrait", "LandscapeLeft", "LandscapeRight"].filter(
        (orientation) => !orientations.includes(`${orientation}<`),
      ),
      "It lacks",
    );
  },

  "iOS: uses the scene life cycle, which Xcode 27 requires": (project) => {
    assert(
      infoPlist(project).includes("UIApplicationSceneManifest"),
      "Info.plist has no scene manifest",
    );
  },
};
