import { type FC, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { palette } from "../../assets/colors";
import { useAppDispatch, useAppSelector, useServices } from "../../hook";
import { problemChanged } from "../../redux/noticeSlice";
import { selectHasUnsavedCases } from "../../redux/selectors";
import { Dialog } from "../dialog";
import { Notice } from "../notice";

/** Stands above every screen while saving fails or a new version waits. */
export const AppBanner: FC = () => {
  const { device, store, saveNow } = useServices();
  const saveFailure = useAppSelector((state) => state.notice.saveFailure);
  const [update, setUpdate] = useState<{ restart(): void } | null>(null);
  useEffect(() => device.onUpdateReady?.((restart) => setUpdate({ restart })), [device]);

  async function install(): Promise<void> {
    await saveNow();
    if (!selectHasUnsavedCases(store.getState())) update?.restart();
  }

  if (!saveFailure && !update) return null;
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.banner}>
      {saveFailure ? (
        <Notice
          warning
          text={`Not saved yet. ${saveFailure} Keep Acetate open: your work is still here, and saving will go on being tried.`}
        />
      ) : (
        <Notice
          icon="sparkles-outline"
          text="A new version is ready."
          actions={[
            { title: "Later", onPress: () => setUpdate(null) },
            { title: "Update", onPress: install },
          ]}
        />
      )}
    </SafeAreaView>
  );
};

export const ProblemDialog: FC = () => {
  const dispatch = useAppDispatch();
  const problem = useAppSelector((state) => state.notice.problem);
  const close = (): unknown => dispatch(problemChanged(null));
  if (!problem) return null;
  return (
    <Dialog
      icon="alert-circle-outline"
      title={problem.title}
      message={problem.cause}
      actions={[{ title: "OK", onPress: close }]}
      onClose={close}
    />
  );
};

const styles = StyleSheet.create({ banner: { backgroundColor: palette.card } });
