import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { PLAIN_TONE, type Tone } from "../ceph/tone";
import { caseOpened } from "./workSlice";

interface Viewing {
  /** Null if the film is missing. Every screen shows this one image, so it is decoded once. */
  filmUri: string | null;
  tone: Tone;
}

/** How the active case's film is shown. It is never stored, and each case opens plain. */
export const viewingSlice = createSlice({
  name: "viewing",
  initialState: { filmUri: null, tone: PLAIN_TONE } as Viewing,
  reducers: {
    toneChanged(state, { payload }: PayloadAction<Partial<Tone>>) {
      state.tone = { ...state.tone, ...payload };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(caseOpened, (_, { payload }) => ({
      filmUri: payload.filmUri,
      tone: PLAIN_TONE,
    })),
});

export const { toneChanged } = viewingSlice.actions;
