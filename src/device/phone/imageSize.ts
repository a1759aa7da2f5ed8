import { Image } from "react-native";
import type { FilmMime } from "../../ceph/case";
import type { Size } from "../../ceph/geometry";
import { fileIn, writeWhole } from "./files";
import { createScratchFolder, discard } from "./scratch";

export async function imageSize(bytes: Uint8Array, mime: FilmMime): Promise<Size> {
  // Android caches images by URI, so a path that is used again would give the last film's size.
  const folder = createScratchFolder();
  try {
    const file = fileIn(folder, mime === "image/png" ? "film.png" : "film.jpg");
    writeWhole(file, bytes);
    const { width, height } = await Image.getSize(file.uri);
    // iOS answers 0 × 0 for an image that it can't read.
    if (width === 0 || height === 0) throw new Error("The image can't be decoded.");
    return { width, height };
  } finally {
    discard(folder);
  }
}
