import { type FC, useState } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { BarButton } from "../../../components/barButton";
import { IconButton } from "../../../components/iconButton";
import { Notice } from "../../../components/notice";
import { SaveRow } from "../../../components/saveRow";
import { Sheet } from "../../../components/sheet";
import { useAppDispatch, useServices } from "../../../hook";
import { type Destination, saveLibraryCsv } from "../../../redux/exporting";

interface ListBarProps {
  count: number;
  onNewCase(): void;
  onOpenFile(): Promise<void>;
}

export const ListBar: FC<ListBarProps> = ({ count, onNewCase, onOpenFile }) => {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [choosing, setChoosing] = useState(false);
  const [done, setDone] = useState(0);
  const saveCsv = (destination: Destination): Promise<boolean | null> =>
    dispatch(saveLibraryCsv(destination, setDone)).finally(() => setDone(0));
  const progress = done > 0 && done < count ? `Writing the CSV: ${done} of ${count} cases` : null;

  return (
    <View style={styles.foot}>
      {progress && <Notice icon="hourglass-outline" text={progress} />}
      <View style={styles.bar}>
        <BarButton title="Open case file" icon="folder-open-outline" onPress={onOpenFile} />
        <IconButton
          label="New case"
          icon="add"
          size={30}
          color={palette.textOnGreen}
          style={styles.add}
          onPress={onNewCase}
        />
        <BarButton
          title="Save CSV"
          icon="grid-outline"
          onPress={() => (device.saveToFolder ? setChoosing(true) : saveCsv("send"))}
        />
      </View>
      {choosing && (
        <Sheet title="All cases" onClose={() => setChoosing(false)}>
          <SaveRow
            icon="grid-outline"
            title="Save CSV"
            detail={progress ?? "A row for each case, for Excel or R."}
            onSave={saveCsv}
          />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  foot: { gap: 8, paddingHorizontal: metrics.gutter, paddingVertical: 8 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    padding: 6,
    borderRadius: 36,
    backgroundColor: palette.bar,
  },
  add: {
    width: metrics.control,
    height: metrics.control,
    borderRadius: metrics.control / 2,
    backgroundColor: palette.green,
  },
});
