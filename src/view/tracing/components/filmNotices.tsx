import { useNavigation } from "@react-navigation/native";
import { type FC, useState } from "react";
import { scaleWarning } from "../../../ceph/calibration";
import type { OpenCase } from "../../../ceph/case";
import { nextRedo } from "../../../ceph/history";
import { LANDMARK_CODES, type LandmarkCode, placedCodes } from "../../../ceph/landmarks";
import { Notice } from "../../../components/notice";
import { useAppDispatch } from "../../../hook";
import { dismissCheck } from "../../../redux/editing";
import { useLandmarksToCheck } from "../../../hook/useLandmarksToCheck";

interface FilmNoticesProps {
  traced: OpenCase;
  /** The landmark that the arrows would move. */
  subject: LandmarkCode;
  quickTrace: boolean;
}

export const FilmNotices: FC<FilmNoticesProps> = ({ traced, subject, quickTrace }) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const doubted = useLandmarksToCheck(traced).includes(subject);
  const placed = placedCodes(traced.landmarks).length;
  const complete = placed === LANDMARK_CODES.length;
  const [openedComplete] = useState(complete);
  const [warned, setWarned] = useState<OpenCase["calibration"]>(null);
  const warning = scaleWarning(traced.landmarks, traced.calibration);
  const onward = traced.calibration
    ? { title: "See results", onPress: () => navigation.navigate("Results") }
    : {
        title: "Calibrate now",
        onPress: () => navigation.navigate("Calibration", { thenResults: true }),
      };

  return (
    <>
      {quickTrace && placed === 0 && (
        <Notice icon="flash-outline" text="Quick trace: each lift moves on to the next landmark." />
      )}
      {quickTrace && complete && !openedComplete && (
        <Notice icon="flag-outline" text={`All ${placed} are placed.`} actions={[onward]} />
      )}
      {nextRedo(traced.history)?.kind === "calibrate" && (
        <Notice icon="arrow-undo-outline" text="The calibration was undone. Redo brings it back." />
      )}
      {doubted && (
        <Notice
          icon="help-circle-outline"
          text={`Check ${subject}: it is not where the other points suggest.`}
          actions={[{ title: "Dismiss", onPress: () => dispatch(dismissCheck(subject)) }]}
        />
      )}
      {warning && warned !== traced.calibration && (
        <Notice
          warning
          text={warning}
          actions={[{ title: "Hide", onPress: () => setWarned(traced.calibration) }]}
        />
      )}
    </>
  );
};
