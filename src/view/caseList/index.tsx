import { useFocusEffect } from "@react-navigation/native";
import { type FC, useCallback, useState } from "react";
import { Image, StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";
import { Button } from "../../components/button";
import { EmptyState } from "../../components/emptyState";
import { IconButton } from "../../components/iconButton";
import { Screen } from "../../components/screen";
import { ScreenHeader } from "../../components/screenHeader";
import { useAppDispatch, useAppSelector } from "../../hook";
import { useIsShort } from "../../hook/useIsShort";
import { type Attempt, openCase, refreshList } from "../../redux/cases";
import { admitCaseFile, type Incoming, pickCaseFile } from "../../redux/importing";
import type { ScreenProps } from "../../router/routes";
import { CaseActions, type CaseRequest } from "./components/caseActions";
import { Library } from "./components/library";
import { ListBar } from "./components/listBar";
import { TwinDialog } from "./components/twinDialog";

const MARK: number = require("../../assets/images/splash.png");

export const CaseListScreen: FC<ScreenProps<"Cases">> = ({ navigation }) => {
  const dispatch = useAppDispatch();
  const cases = useAppSelector((state) => state.library);
  const short = useIsShort();
  const [request, setRequest] = useState<CaseRequest | null>(null);
  const [incoming, setIncoming] = useState<Incoming | null>(null);
  useFocusEffect(
    useCallback(() => {
      dispatch(refreshList());
      return () => {
        setRequest(null);
        setIncoming(null);
      };
    }, [dispatch]),
  );

  const trace = useLatestCallback(async (opening: Attempt) => {
    if (await dispatch(opening)) navigation.navigate("Tracing");
  });
  const open = useCallback((id: string) => trace(openCase(id)), [trace]);
  const newCase = (): void => navigation.navigate("NewCase");

  function admit(file: Incoming, replaces?: string): Promise<void> {
    setIncoming(null);
    return trace(admitCaseFile(file, replaces));
  }
  async function openFile(): Promise<void> {
    const file = await dispatch(pickCaseFile());
    if (file?.twins.length === 0) await admit(file);
    else setIncoming(file);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Acetate"
        left={cases.length > 0 && <Image source={MARK} aria-hidden style={styles.badge} />}
        action={
          <IconButton
            label="Glossary"
            icon="book-outline"
            look="outlined"
            onPress={() => navigation.navigate("Glossary")}
          />
        }
      />
      {cases.length === 0 ? (
        <EmptyState
          picture={!short && <Image source={MARK} aria-hidden style={styles.mark} />}
          title="No cases yet"
          message="Open a lateral cephalogram, place 24 landmarks and read 28 measurements. Everything stays on this device."
        >
          <Button title="New case" icon="add" onPress={newCase} />
          <Button
            title="Open case file"
            icon="folder-open-outline"
            kind="second"
            onPress={openFile}
          />
        </EmptyState>
      ) : (
        <>
          <Library cases={cases} onOpen={open} onRequest={setRequest} />
          <ListBar count={cases.length} onNewCase={newCase} onOpenFile={openFile} />
        </>
      )}
      {request && <CaseActions request={request} onRequest={setRequest} onTrace={trace} />}
      {incoming && (
        <TwinDialog
          incoming={incoming}
          onAdmit={(replaces) => admit(incoming, replaces)}
          onClose={() => setIncoming(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  mark: { width: 132, height: 132 },
  badge: { width: 44, height: 44 },
});
