import type { StackScreenProps } from "@react-navigation/stack";
import type { OpenCase } from "../ceph/case";
import type { LandmarkCode } from "../ceph/landmarks";

export type Routes = {
  Cases: undefined;
  NewCase: undefined;
  /** Each new `show` object selects its landmark and brings it into view. */
  Tracing: { show: { landmark: LandmarkCode } } | undefined;
  Calibration: { thenResults: boolean } | undefined;
  Results: undefined;
  MoreAnalyses: undefined;
  Measurement: { id: string };
  Compare: undefined;
  Glossary: { landmark: LandmarkCode } | undefined;
};

/** Every screen but the first. */
export type LaterRoute = Exclude<keyof Routes, "Cases">;

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

/** A screen that works on the active case. */
export type CaseScreenProps<Name extends keyof Routes> = ScreenProps<Name> & { traced: OpenCase };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how useNavigation is typed
    interface RootParamList extends Routes {}
  }
}
