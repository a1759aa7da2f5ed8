import { type FC, useEffect } from "react";
import { progressText, summarise } from "../../ceph/case";
import { useKeys } from "../../hook/useKeys";
import type { CaseScreenProps } from "../../router/routes";
import { Layout } from "./components/layout";
import { useTracer } from "./useTracer";
import { WorkContext } from "./useWork";

export const TracingScreen: FC<CaseScreenProps<"Tracing">> = ({ traced, route }) => {
  const [tracer, justPlaced] = useTracer();
  const subject = justPlaced ?? traced.currentLandmark;

  const { next, previous, undo, redo, remove } = tracer;
  useKeys({ next, previous, undo, redo, remove });
  const show = route.params?.show;
  useEffect(() => show && tracer.choose(show.landmark), [show, tracer]);

  return (
    <WorkContext value={{ traced, justPlaced, subject }}>
      <Layout
        tracer={tracer}
        label={traced.label}
        progress={progressText(summarise(traced))}
        current={traced.currentLandmark}
        canNudge={Boolean(traced.landmarks[subject])}
      />
    </WorkContext>
  );
};
