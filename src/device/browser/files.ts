import { getDocumentAsync } from "expo-document-picker";
import type { Device } from "..";

/** Long enough for a browser to have begun reading a download. */
const DOWNLOAD_MS = 60_000;
const CASE_FILE_TYPES = ["application/json", ".json"];

export const pickFile: Device["pickFile"] = async (kind, maxBytes) => {
  const type =
    kind === "caseFile" ? CASE_FILE_TYPES : ["image/jpeg", "image/png", ...CASE_FILE_TYPES];
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0];
  if (!file?.file) return null;
  URL.revokeObjectURL(file.uri);
  const { size } = file.file;
  return { size, bytes: size > maxBytes ? null : new Uint8Array(await file.file.arrayBuffer()) };
};

export const sendFile: Device["sendFile"] = async ({ name, mime, text }) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mime }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
};

export const shareText: Device["shareText"] = async (title, text) => {
  if (!navigator.share) return false;
  return navigator.share({ title, text }).then(
    () => true,
    (error: Error) => error.name === "AbortError",
  );
};

/** Prints from a frame, so that the app stays as it is behind the dialog. */
export const sendReport: Device["sendReport"] = async (name, html) => {
  document.getElementById("report")?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: "report",
    title: "Report",
    srcdoc: html,
  });
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // Browsers name the PDF after the outer page.

  document.title = name;
  frame.contentWindow!.onafterprint = () => (document.title = "Acetate");
  frame.contentWindow!.print();
};
