import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import type { CaseSummary } from "../ceph/case";

const newestFirst = (a: CaseSummary, b: CaseSummary): number =>
  Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);

/** The case list, newest first. It is brought up to date when it is shown, not at every edit. */
export const librarySlice = createSlice({
  name: "library",
  initialState: [] as CaseSummary[],
  reducers: {
    casesListed(state, { payload }: PayloadAction<CaseSummary[]>) {
      const listed = new Set(payload.map(({ id }) => id));
      return [...payload, ...original(state)!.filter(({ id }) => !listed.has(id))].sort(
        newestFirst,
      );
    },
    caseDeleted: (state, { payload }: PayloadAction<string>) =>
      original(state)!.filter(({ id }) => id !== payload),
  },
});

export const { casesListed, caseDeleted } = librarySlice.actions;
