import { type FC, useState } from "react";
import { StyleSheet, View } from "react-native";
import { summarise, summaryText } from "../../../ceph/case";
import { ActionRow } from "../../../components/actionRow";
import { AppText } from "../../../components/appText";
import { Dialog } from "../../../components/dialog";
import { Link } from "../../../components/link";
import type { Incoming } from "../../../redux/importing";

interface TwinDialogProps {
  incoming: Incoming;
  onAdmit(replaces?: string): unknown;
  onClose(): void;
}

/** Asks what to do with a case file whose film is already here. */
export const TwinDialog: FC<TwinDialogProps> = ({
  incoming: { traced, twins },
  onAdmit,
  onClose,
}) => {
  // Among several, one is offered only if it is plainly the case that the file was saved from.
  const [chosen, setChosen] = useState(
    twins.length === 1 ? twins[0] : twins.find(({ label }) => label === traced.label),
  );
  return (
    <Dialog
      icon="copy-outline"
      title="This film is already here"
      message={`The file holds “${traced.label}” (${summaryText(summarise(traced))}).`}
      actions={[
        { title: "Replace", kind: "second", disabled: !chosen, onPress: () => onAdmit(chosen?.id) },
        { title: "Keep both", onPress: () => onAdmit() },
      ]}
      onClose={onClose}
    >
      <View style={styles.list}>
        <AppText variant="note">
          {chosen ? "Replace would delete this case:" : "To replace a case, choose it:"}
        </AppText>
        <View role="radiogroup" aria-label="Case to replace" style={styles.list}>
          {twins.map((twin) => (
            <ActionRow
              key={twin.id}
              role="radio"
              aria-checked={twin === chosen}
              icon={twin === chosen ? "radio-button-on" : "radio-button-off"}
              title={twin.label}
              detail={summaryText(twin)}
              onPress={() => setChosen(twin)}
            />
          ))}
        </View>
      </View>
      <Link title="Cancel" style={styles.cancel} onPress={onClose} />
    </Dialog>
  );
};

const styles = StyleSheet.create({ list: { gap: 8 }, cancel: { marginVertical: -12 } });
