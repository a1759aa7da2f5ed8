import { CalibrationScreen } from "../view/calibration";
import { CompareScreen } from "../view/compare";
import { MeasurementScreen } from "../view/measurement";
import { MoreAnalysesScreen } from "../view/moreAnalyses";
import { ResultsScreen } from "../view/results";
import { TracingScreen } from "../view/tracing";
import { withCase } from "./withCase";

export const Tracing = withCase(TracingScreen);
export const Calibration = withCase(CalibrationScreen);
export const Results = withCase(ResultsScreen);
export const MoreAnalyses = withCase(MoreAnalysesScreen);
export const Measurement = withCase(MeasurementScreen);
export const Compare = withCase(CompareScreen);
