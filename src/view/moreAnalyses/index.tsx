import type { FC } from "react";
import { MORE_ANALYSES } from "../../ceph/measure/catalogue";
import { AnalysisView } from "../../components/analysisView";
import { Screen } from "../../components/screen";
import { ScreenHeader } from "../../components/screenHeader";
import type { CaseScreenProps } from "../../router/routes";

export const MoreAnalysesScreen: FC<CaseScreenProps<"MoreAnalyses">> = ({ traced }) => (
  <Screen>
    <ScreenHeader title="More analyses" subtitle={traced.label} />
    <AnalysisView traced={traced} analyses={MORE_ANALYSES} />
  </Screen>
);
