import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import type { OpenCase } from "../ceph/case";
import { caseDeleted } from "./librarySlice";

/** A case in memory. It is saved when the two are the same object. */
export interface HeldCase {
  edited: OpenCase;
  stored: OpenCase;
}

interface WorkState {
  activeId: string | null;
  /** The active case, and any other with edits that are not yet on disk. */
  held: Record<string, HeldCase>;
}

export const isUnsaved = ({ edited, stored }: { edited: object; stored: object }): boolean =>
  edited !== stored;

export const workSlice = createSlice({
  name: "work",
  initialState: { activeId: null, held: {} } as WorkState,
  reducers: {
    caseOpened(state, action: PayloadAction<{ open: OpenCase; filmUri: string | null }>) {
      const { open } = action.payload;
      for (const [id, held] of Object.entries(original(state)!.held))
        if (!isUnsaved(held)) delete state.held[id];
      state.held[open.id] ??= { edited: open, stored: open };
      state.activeId = open.id;
    },
    /** Holds a case so that it can be edited without becoming the active one. */
    caseHeld(state, { payload }: PayloadAction<OpenCase>) {
      state.held[payload.id] ??= { edited: payload, stored: payload };
    },
    caseEdited(state, { payload }: PayloadAction<OpenCase>) {
      const held = state.held[payload.id];
      if (held) held.edited = payload;
    },
    caseStored(state, { payload }: PayloadAction<OpenCase>) {
      const held = state.held[payload.id];
      if (held) held.stored = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(caseDeleted, (state, { payload }) => {
      delete state.held[payload];
      if (state.activeId === payload) state.activeId = null;
    }),
});

export const { caseOpened, caseHeld, caseEdited, caseStored } = workSlice.actions;
