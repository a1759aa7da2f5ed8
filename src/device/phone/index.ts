import { Platform } from "react-native";
import type { Device } from "..";
import { newId, sha256 } from "../hashing";
import { onBackground } from "./background";
import { openSqlite } from "./database";
import { createFilmStore } from "./films";
import { imageSize } from "./imageSize";
import { pickFile } from "./picker";
import { sendReport } from "./report";
import { saveToFolder } from "./saveToFolder";
import { clearScratch } from "./scratch";
import { sendFile, shareText } from "./share";

/** Call once, at start: it also clears the copies that the last run left in the cache. */
export function createPhoneDevice(): Device {
  clearScratch();
  return {
    // A phone runs one copy of an app.
    claimStorage: () => Promise.resolve(),
    openDatabase: (layout) => openSqlite(layout, "acetate"),
    films: createFilmStore(),
    onBackground,
    newId,
    sha256,
    imageSize,
    pickFile,
    sendFile,
    // iOS's share sheet always has Save to Files.
    saveToFolder: Platform.OS === "android" ? saveToFolder : undefined,
    shareText,
    sendReport,
  };
}
