import type { FC } from "react";
import { bundledModel } from "../ceph/shape/bundledModel";
import { doubtfulLandmarks } from "../ceph/shape/checks";
import { CalibrationScreen } from "../view/calibration";
import { CompareScreen } from "../view/compare";
import { GlossaryScreen } from "../view/glossary";
import { MeasurementScreen } from "../view/measurement";
import { MoreAnalysesScreen } from "../view/moreAnalyses";
import { NewCaseScreen } from "../view/newCase";
import { ResultsScreen } from "../view/results";
import { TracingScreen } from "../view/tracing";
import type { LaterRoute, ScreenProps } from "./routes";
import { withCase } from "./withCase";

export type LaterScreens = { [Name in LaterRoute]: FC<ScreenProps<Name>> };

export const screens: LaterScreens = {
  NewCase: NewCaseScreen,
  Tracing: withCase(TracingScreen),
  Calibration: withCase(CalibrationScreen),
  Results: withCase(ResultsScreen),
  MoreAnalyses: withCase(MoreAnalysesScreen),
  Measurement: withCase(MeasurementScreen),
  Compare: withCase(CompareScreen),
  Glossary: GlossaryScreen,
};

/** The first check of a tracing inverts a matrix, which is better done before a finger is waiting. */
export const warmUp = (): unknown => doubtfulLandmarks(bundledModel().figures.mean);
