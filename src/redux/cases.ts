import {
  blankCase,
  type CaseDetails,
  freeLabel,
  type OpenCase,
  summarise,
  withDetails,
  withSuffix,
} from "../ceph/case";
import type { Addition } from "../db/caseRepository";
import { caseDeleted, casesListed } from "./librarySlice";
import { reported } from "./problems";
import type { RootState, Thunk } from "./store";
import { caseEdited, caseHeld, caseOpened } from "./workSlice";

/** True once done; null or false if it failed, which has then been shown, or was cancelled. */
export type Attempt = Thunk<Promise<boolean | null>>;

export const labelsInUse = (state: RootState): Set<string> =>
  new Set(state.library.map(({ label }) => label));

/** A case with its latest edits, whether or not they have reached the disk. */
export const loadCase =
  (id: string): Thunk<Promise<OpenCase>> =>
  async (_, getState, { repository }) => {
    const open = getState().work.held[id]?.edited ?? (await repository.openCase(id));
    if (!open) throw new Error("It is no longer on this device.");
    return open;
  };

export const refreshList = (): Thunk => (dispatch, getState) => {
  const held = Object.values(getState().work.held);
  if (held.length > 0) dispatch(casesListed(held.map(({ edited }) => summarise(edited))));
};

const activate =
  (open: OpenCase): Thunk<Promise<true>> =>
  async (dispatch, _, { repository }) => {
    // A film that can't be read must not keep its readings from being shown.
    const filmUri = await repository.showFilm(open.film).catch(() => null);
    dispatch(caseOpened({ open, filmUri }));
    return true;
  };

export const openCase = (id: string): Attempt =>
  reported("This case can't be opened", async (dispatch) =>
    dispatch(activate(await dispatch(loadCase(id)))),
  );

/** Stores new cases and opens the first. */
export const addCases = (addition: Addition): Attempt =>
  reported("The case can't be stored", async (dispatch, _, { repository }) => {
    await repository.addCases(addition);
    if (addition.replaces) dispatch(caseDeleted(addition.replaces));
    dispatch(casesListed(addition.cases.map(summarise)));
    return dispatch(activate({ ...addition.cases[0]!, history: [] }));
  });

export const renameCase = (id: string, details: CaseDetails): Attempt =>
  reported("The case can't be renamed", async (dispatch) => {
    const open = await dispatch(loadCase(id));
    dispatch(caseHeld(open));
    dispatch(caseEdited(withDetails(open, details, new Date().toISOString())));
    dispatch(refreshList());
    return true;
  });

export const deleteCase = (id: string): Attempt =>
  reported("The case can't be deleted", async (dispatch, _, { repository }) => {
    await repository.deleteCase(id);
    dispatch(caseDeleted(id));
    return true;
  });

/** A blank case on the same film, with the same calibration. */
export const traceAgain = (id: string): Attempt =>
  reported("This case can't be opened", async (dispatch, getState, { device }) => {
    const { label, sex, film, calibration } = await dispatch(loadCase(id));
    const details = {
      label: freeLabel(withSuffix(label, "(again)"), labelsInUse(getState())),
      sex,
    };
    const blank = blankCase(device.newId(), details, film, new Date().toISOString());
    return dispatch(addCases({ cases: [{ ...blank, calibration }] }));
  });
