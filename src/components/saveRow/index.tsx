import { type FC, useState } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "../../hook";
import type { Destination } from "../../redux/exporting";
import { ActionRow, type ActionRowProps } from "../actionRow";
import { Link } from "../link";

interface SaveRowProps extends Pick<ActionRowProps, "icon" | "title" | "detail"> {
  onSave(destination: Destination): Promise<boolean | null>;
}

/** Saves a file through the share sheet or as a download, and to a folder where a device can. */
export const SaveRow: FC<SaveRowProps> = ({ icon, title, detail, onSave }) => {
  const { device } = useServices();
  const [saved, setSaved] = useState(false);
  const save = async (destination: Destination): Promise<void> =>
    setSaved(Boolean(await onSave(destination)));
  return (
    <ActionRow
      icon={saved ? "checkmark-circle" : icon}
      title={title}
      detail={saved ? "Saved in the folder that you chose." : detail}
      onPress={() => save("send")}
    >
      {device.saveToFolder && (
        <Link title={`${title} to a folder`} style={styles.link} onPress={() => save("folder")} />
      )}
    </ActionRow>
  );
};

const styles = StyleSheet.create({ link: { alignItems: "flex-start" } });
