import { File } from "expo-file-system";
import { printToFileAsync, type FilePrintOptions } from "expo-print";
import { shareCopy } from "./share";

const toPoints = (mm: number) => Math.round((mm * 72) / 25.4);
const MARGIN = toPoints(10);

const A4_PAGE: FilePrintOptions = {
  width: toPoints(210),
  height: toPoints(297),
  // For iOS. Android takes its margins from the page's own `@page` rule.
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  // Android would otherwise scale the text by the system's font size, and overflow the page.
  textZoom: 100,
};

export const sendReport = (name: string, html: string): Promise<void> =>
  shareCopy(`${name}.pdf`, "application/pdf", async (copy) => {
    const { uri } = await printToFileAsync({ ...A4_PAGE, html });
    await new File(uri).move(copy);
  });
