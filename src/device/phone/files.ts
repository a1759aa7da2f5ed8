import { File, type Directory } from "expo-file-system";

/** `new File(folder, name)` leaves [ ] and | unescaped, and Android's URI parser throws on them. */
export const fileIn = (folder: Directory, name: string): File =>
  new File(`${folder.uri}/${encodeURIComponent(name)}`);

export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // When the disk fills midway, Android writes what fits and reports nothing.
  if (file.size !== bytes.length) throw new Error("No space left on device.");
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
