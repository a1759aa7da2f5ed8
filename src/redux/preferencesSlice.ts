import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_PREFERENCES, type Preferences } from "../db/caseRepository";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { edited: DEFAULT_PREFERENCES, stored: DEFAULT_PREFERENCES },
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      state.edited = { ...state.edited, ...payload };
    },
    preferencesStored(state, { payload }: PayloadAction<Preferences>) {
      state.stored = payload;
    },
  },
});

export const { preferencesChanged, preferencesStored } = preferencesSlice.actions;
