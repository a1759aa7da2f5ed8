import type { Device } from "..";
import { newId, sha256 } from "../hashing";
import { openIndexedDb } from "./database";
import { pickFile, sendFile, sendReport, shareText } from "./files";
import { createFilmStore } from "./films";
import { imageSize } from "./imageSize";
import { setUpKeyboard, watchKeys } from "./keys";
import { claimStorage, guardExit, onBackground, onUpdateReady } from "./lifecycle";
import { watchMouse } from "./mouse";

export function createBrowserDevice(): Device {
  setUpKeyboard();
  return {
    claimStorage,
    openDatabase: openIndexedDb,
    films: createFilmStore(),
    onBackground,
    guardExit,
    onUpdateReady,
    newId,
    sha256,
    imageSize,
    pickFile,
    sendFile,
    shareText,
    copyText: (text) => navigator.clipboard.writeText(text),
    sendReport,
    watchMouse,
    watchKeys,
  };
}
