import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type FC, useState } from "react";
import { Dialog } from "../dialog";

interface DiscardGuardProps {
  unsaved: boolean;
  message: string;
}

/** Asks before going back would throw input away. A screen that replaces itself has used it. */
export const DiscardGuard: FC<DiscardGuardProps> = ({ unsaved, message }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    action.type === "REPLACE" ? navigation.dispatch(action) : setLeaving(action),
  );
  if (!leaving) return null;

  const stay = (): void => setLeaving(null);
  const discard = (): void => {
    stay();
    navigation.dispatch(leaving);
  };
  return (
    <Dialog
      icon="help-circle-outline"
      title="Leave without saving?"
      message={message}
      onClose={stay}
      actions={[
        { title: "Discard", kind: "second", onPress: discard },
        { title: "Stay", onPress: stay },
      ]}
    />
  );
};
