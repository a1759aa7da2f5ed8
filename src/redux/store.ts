import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { CaseRepository, Preferences } from "../db/caseRepository";
import type { Device } from "../device";
import { librarySlice } from "./librarySlice";
import { noticeSlice } from "./noticeSlice";
import { preferencesSlice } from "./preferencesSlice";
import { viewingSlice } from "./viewingSlice";
import { workSlice } from "./workSlice";

export interface Services {
  device: Device;
  repository: CaseRepository;
}

const reducer = combineSlices(librarySlice, workSlice, preferencesSlice, viewingSlice, noticeSlice);

export const createStore = (services: Services, preferences: Preferences) =>
  configureStore({
    reducer,
    preloadedState: { preferences: { edited: preferences, stored: preferences } },
    // Cases are not offered to browser extensions.
    devTools: false,
    // The two checks walk every case and history entry at each action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
