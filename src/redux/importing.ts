import { blankCase, type CaseDetails, type CaseSummary, freeLabel, withSuffix } from "../ceph/case";
import type { ReadCaseFile } from "../ceph/caseFile/read";
import { textAt } from "../ceph/film/containers";
import { MAX_CASE_FILE_BYTES, MAX_FILM_BYTES, tooManyBytes } from "../ceph/film/limits";
import { loadPracticeFilm } from "../ceph/practiceFilm";
import { examineFilm } from "../device/examineFilm";
import { addCases, type Attempt, labelsInUse } from "./cases";
import { reported } from "./problems";
import type { Thunk } from "./store";

const UNOPENABLE = "This file can't be opened";

/** A case file that has been read, and the cases that already have its film. */
export interface Incoming extends ReadCaseFile {
  twins: CaseSummary[];
}

const startsLikeJson = (bytes: Uint8Array): boolean =>
  /^(\xef\xbb\xbf)?\s*\{/.test(textAt(bytes, 0, 64));

const loadReader = (): Promise<typeof import("../ceph/caseFile/read")> =>
  import("../ceph/caseFile/read");

const parseCaseFile =
  (bytes: Uint8Array): Thunk<Promise<ReadCaseFile>> =>
  async (_dispatch, _getState, { device }) => {
    const { readCaseFile } = await loadReader();
    return readCaseFile(bytes, device.newId(), (filmBytes) => examineFilm(device, filmBytes));
  };

const startOnFilm =
  (details: CaseDetails, filmBytes: Uint8Array): Attempt =>
  async (dispatch, _, { device }) => {
    const film = await examineFilm(device, filmBytes);
    const blank = blankCase(device.newId(), details, film, new Date().toISOString());
    return dispatch(addCases({ cases: [blank], filmBytes }));
  };

/** A blank case on a case file's film, with the file's own points kept aside as a second case. */
const startOnCaseFile =
  ({ label, sex }: CaseDetails, bytes: Uint8Array): Attempt =>
  async (dispatch, getState, { device }) => {
    const { traced, filmBytes } = await dispatch(parseCaseFile(bytes));
    const details = { label, sex: sex === "unspecified" ? traced.sex : sex };
    const blank = blankCase(device.newId(), details, traced.film, new Date().toISOString());
    const taken = labelsInUse(getState()).add(label);
    const reference = {
      ...traced,
      label: freeLabel(withSuffix(traced.label, "(reference)"), taken),
    };
    return dispatch(
      addCases({ cases: [{ ...blank, calibration: traced.calibration }, reference], filmBytes }),
    );
  };

export const newCaseFromPicker = (details: CaseDetails): Attempt =>
  reported(UNOPENABLE, async (dispatch, _, { device }) => {
    const picked = await device.pickFile("filmOrCaseFile", MAX_CASE_FILE_BYTES);
    if (!picked) return false;
    if (!picked.bytes) throw tooManyBytes("film", picked.size, MAX_FILM_BYTES);
    const startOn = startsLikeJson(picked.bytes) ? startOnCaseFile : startOnFilm;
    return dispatch(startOn(details, picked.bytes));
  });

export const newPracticeCase = (details: CaseDetails): Attempt =>
  reported("The practice film can't be opened", async (dispatch) =>
    dispatch(startOnFilm(details, await loadPracticeFilm())),
  );

/** Reads a case file and stores nothing yet. */
export const pickCaseFile = (): Thunk<Promise<Incoming | null>> =>
  reported(UNOPENABLE, async (dispatch, getState, { device }) => {
    // The reader loads while the person is choosing.
    const [picked] = await Promise.all([
      device.pickFile("caseFile", MAX_CASE_FILE_BYTES),
      loadReader(),
    ]);
    if (!picked) return null;
    if (!picked.bytes) throw tooManyBytes("case file", picked.size, MAX_CASE_FILE_BYTES);
    const file = await dispatch(parseCaseFile(picked.bytes));
    return {
      ...file,
      twins: getState().library.filter(({ filmId }) => filmId === file.traced.film.id),
    };
  });

/** Stores a case file beside the other cases, or in place of one. */
export const admitCaseFile =
  ({ traced, filmBytes }: ReadCaseFile, replaces?: string): Attempt =>
  (dispatch, getState) => {
    const label = replaces ? traced.label : freeLabel(traced.label, labelsInUse(getState()));
    return dispatch(addCases({ cases: [{ ...traced, label }], filmBytes, replaces }));
  };
