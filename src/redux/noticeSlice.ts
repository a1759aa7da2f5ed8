import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface Problem {
  title: string;
  cause: string;
}

interface NoticeState {
  /** Shown in the app-wide dialog. */
  problem: Problem | null;
  /** Why autosave is failing, for as long as it is. */
  saveFailure: string | null;
}

export const noticeSlice = createSlice({
  name: "notice",
  initialState: { problem: null, saveFailure: null } as NoticeState,
  reducers: {
    problemChanged(state, { payload }: PayloadAction<Problem | null>) {
      state.problem = payload;
    },
    saveFailureChanged(state, { payload }: PayloadAction<string | null>) {
      state.saveFailure = payload;
    },
  },
});

export const { problemChanged, saveFailureChanged } = noticeSlice.actions;
