import { type FC, useState } from "react";
import { StyleSheet } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { useAppDispatch, useServices } from "../../hook";
import { shareText } from "../../redux/exporting";
import { ActionRow } from "../actionRow";
import { AppText } from "../appText";
import { Dialog } from "../dialog";

interface ShareRowProps {
  title: string;
  detail: string;
  subject: string;
  text: string;
}

/** Sends text to the share sheet or, where there is none, shows it to be copied. */
export const ShareRow: FC<ShareRowProps> = ({ title, detail, subject, text }) => {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const [message, setMessage] = useState<string | null>(null);
  const close = (): void => setMessage(null);

  async function share(): Promise<void> {
    if ((await dispatch(shareText(subject, text))) === false)
      setMessage("Copy this text to paste it elsewhere.");
  }
  const copy = (): unknown =>
    device.copyText?.(text).then(
      () => setMessage("Copied."),
      () => setMessage("The browser would not copy it. Select the text and copy it yourself."),
    );

  return (
    <>
      <ActionRow icon="chatbox-ellipses-outline" title={title} detail={detail} onPress={share} />
      {message !== null && (
        <Dialog
          icon="copy-outline"
          title={subject}
          message={message}
          onClose={close}
          actions={[
            { title: "Close", kind: "second", onPress: close },
            { title: "Copy", onPress: copy },
          ]}
        >
          <AppText variant="note" selectable style={styles.text}>
            {text}
          </AppText>
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  text: { padding: metrics.gap, borderRadius: metrics.radius, backgroundColor: palette.card },
});
