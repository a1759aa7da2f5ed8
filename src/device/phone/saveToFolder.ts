import { Directory } from "expo-file-system";
import type { OutgoingFile } from "..";
import { deleteIfPresent } from "./files";

export async function saveToFolder({ name, mime, text }: OutgoingFile): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === "ERR_PICKER_CANCELLED") return null;
    throw error;
  });
  if (!folder) return false;

  // Android numbers the new file if its name is taken, so nothing is overwritten.
  const file = folder.createFile(name, mime);
  try {
    file.write(text);
  } catch (error) {
    // Half a case file would pass for a backup.
    deleteIfPresent(file);
    throw error;
  }
  return true;
}
