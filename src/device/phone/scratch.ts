import { randomUUID } from "expo-crypto";
import { Directory, Paths, type File } from "expo-file-system";
import { deleteIfPresent } from "./files";

const SCRATCH_FOLDER = "scratch";
const EXPO_PRINT_FOLDER = "Print";

/** An empty folder in the cache, at a path that was never used before. */
export function createScratchFolder(): Directory {
  const folder = new Directory(Paths.cache, SCRATCH_FOLDER, randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

export function discard(copy: File | Directory): void {
  try {
    deleteIfPresent(copy);
  } catch {
    // The work itself is done, and the next start or the system clears what is left.
  }
}

export function clearScratch(): void {
  discard(new Directory(Paths.cache, SCRATCH_FOLDER));
  discard(new Directory(Paths.cache, EXPO_PRINT_FOLDER));
}
