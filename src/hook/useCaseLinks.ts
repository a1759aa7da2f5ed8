import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import type { LandmarkCode } from "../ceph/landmarks";
import type { Gap } from "../ceph/measure/reading";

export interface CaseLinks {
  toLandmark(code: LandmarkCode): void;
  toReading(id: string): void;
  /** Goes to where the gap in a reading can be filled. */
  toFill(gap: Gap): void;
}

export function useCaseLinks(): CaseLinks {
  const navigation = useNavigation();
  return useMemo(() => {
    const toLandmark = (landmark: LandmarkCode): void =>
      navigation.navigate("Tracing", { show: { landmark } }, { pop: true });
    return {
      toLandmark,
      toReading: (id) => navigation.navigate("Measurement", { id }),
      toFill: (gap) =>
        gap.status === "uncalibrated"
          ? navigation.navigate("Calibration")
          : toLandmark(gap.codes[0]!),
    };
  }, [navigation]);
}
