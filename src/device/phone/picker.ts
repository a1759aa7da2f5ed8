import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import type { Device } from "..";
import { discard } from "./scratch";

// Older Android versions and many messengers give a .json file one of the last two types.
const CASE_FILE_TYPES = ["application/json", "application/octet-stream", "text/plain"];

const TYPES = {
  caseFile: CASE_FILE_TYPES,
  // Any image, so that a TIFF is refused with a reason instead of being greyed out.
  filmOrCaseFile: ["image/*", ...CASE_FILE_TYPES],
};

export const pickFile: Device["pickFile"] = async (kind, maxBytes) => {
  // With a cache copy, Android would copy a file of any size on the main thread, and iOS would
  // hide the copy that its picker has already made.
  const { assets } = await getDocumentAsync({ type: TYPES[kind], copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  try {
    if (asset.size && asset.size > maxBytes) return { size: asset.size, bytes: null };
    const bytes = await file.bytes();
    // An Android provider need not know a file's size beforehand.
    return { size: bytes.length, bytes: bytes.length > maxBytes ? null : bytes };
  } finally {
    // iOS hands over a copy. Android's content URI is the person's own file.
    if (Platform.OS === "ios") discard(file);
  }
};
