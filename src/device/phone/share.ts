import type { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { OutgoingFile } from "..";
import { fileIn } from "./files";
import { createScratchFolder, discard } from "./scratch";

// The sheet can close before the receiving app has read the file, and nothing tells when it has.
const KEEP_SHARED_COPY_MS = 60 * 60 * 1000;

/** Opens the share sheet on a temporary file, which `fill` writes. */
export async function shareCopy(
  name: string,
  mimeType: string,
  fill: (copy: File) => void | Promise<void>,
): Promise<void> {
  const folder = createScratchFolder();
  try {
    const copy = fileIn(folder, name);
    await fill(copy);
    await shareAsync(copy.uri, { mimeType, dialogTitle: name });
  } catch (error) {
    discard(folder);
    throw error;
  }
  setTimeout(() => discard(folder), KEEP_SHARED_COPY_MS);
}

export const sendFile = ({ name, mime, text }: OutgoingFile): Promise<void> =>
  shareCopy(name, mime, (copy) => copy.write(text));

export async function shareText(title: string, text: string): Promise<boolean> {
  // Android takes a mail's subject from `title`, and iOS from `subject`.
  await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  return true;
}
