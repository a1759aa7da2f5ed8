import type { Case } from "../ceph/case";
import { writeCaseFile } from "../ceph/caseFile/write";
import { csvHeader, csvRows } from "../ceph/csv";
import { fileStem } from "../ceph/fileName";
import { Refusal } from "../ceph/refusal";
import type { Device, OutgoingFile } from "../device";
import { reported } from "./problems";
import type { Thunk } from "./store";

const CASES_PER_STEP = 100;

/** The share sheet or a download, or a folder that the person picks. */
export type Destination = "send" | "folder";

/** True only where the file is known to have been saved: a share sheet doesn't say. */
type Saving = Thunk<Promise<boolean | null>>;

async function deliver(
  device: Device,
  file: OutgoingFile,
  destination: Destination,
): Promise<boolean> {
  if (destination === "folder" && device.saveToFolder) return device.saveToFolder(file);
  await device.sendFile(file);
  return false;
}

export const saveCaseFile = (traced: Case, destination: Destination): Saving =>
  reported("The case file can't be saved", async (_dispatch, _getState, { device, repository }) => {
    const filmBytes = await repository.readFilm(traced.film);
    if (!filmBytes)
      throw new Refusal(
        "This case's film is missing. Its readings can still be shared, or saved as CSV.",
      );
    const name = `${fileStem(traced.label)}.acetate.json`;
    return deliver(
      device,
      { name, mime: "application/json", text: writeCaseFile(traced, filmBytes) },
      destination,
    );
  });

const saveCsv = (stem: string, rows: Thunk<Promise<string>>, destination: Destination): Saving =>
  reported("The CSV can't be saved", async (dispatch, _, { device }) => {
    const text = csvHeader() + (await dispatch(rows));
    return deliver(device, { name: `${stem}.csv`, mime: "text/csv", text }, destination);
  });

export const saveCaseCsv = (traced: Case, destination: Destination): Saving =>
  saveCsv(fileStem(traced.label), async () => csvRows([traced]), destination);

const everyRow =
  (onProgress: (done: number) => void): Thunk<Promise<string>> =>
  async (_, getState, { repository }) => {
    const { library, work } = getState();
    let rows = "";
    for (let done = 0; done < library.length; done += CASES_PER_STEP) {
      onProgress(done);
      // Lets the progress be drawn.
      await new Promise((resume) => setTimeout(resume));
      const ids = library.slice(done, done + CASES_PER_STEP).map(({ id }) => id);
      const stored = await repository.readCases(ids);
      rows += csvRows(stored.map((traced) => work.held[traced.id]?.edited ?? traced));
    }
    onProgress(library.length);
    return rows;
  };

export const saveLibraryCsv = (
  destination: Destination,
  onProgress: (done: number) => void,
): Saving => saveCsv("Acetate cases", everyRow(onProgress), destination);

/** False where there is no share sheet. */
export const shareText = (title: string, text: string): Thunk<Promise<boolean | null>> =>
  reported("The text can't be shared", (_dispatch, _getState, { device }) =>
    device.shareText(title, text),
  );
