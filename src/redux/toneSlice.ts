import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { PLAIN_TONE, type Tone } from "../ceph/tone";
import { caseOpened } from "./workSlice";

/** For viewing only: it is never stored, and each case opens plain. */
export const toneSlice = createSlice({
  name: "tone",
  initialState: PLAIN_TONE,
  reducers: {
    toneChanged: (state, { payload }: PayloadAction<Partial<Tone>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => builder.addCase(caseOpened, () => PLAIN_TONE),
});

export const { toneChanged } = toneSlice.actions;
