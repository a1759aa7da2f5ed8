import { type FC, memo, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { Point } from "../../ceph/geometry";
import { useKeys } from "../../hook/useKeys";
import type { IconName } from "../icon";
import { IconButton } from "../iconButton";

const HOLD_MS = 350;
const REPEAT_MS = 70;

const ARROWS: { way: "left" | "up" | "down" | "right"; icon: IconName; step: Point }[] = [
  { way: "left", icon: "caret-back", step: { x: -1, y: 0 } },
  { way: "up", icon: "caret-up", step: { x: 0, y: -1 } },
  { way: "down", icon: "caret-down", step: { x: 0, y: 1 } },
  { way: "right", icon: "caret-forward", step: { x: 1, y: 0 } },
];

interface NudgePadProps {
  disabled: boolean;
  /** `repeated` is true for every step of a held arrow but its first. */
  onNudge(step: Point, repeated: boolean): void;
}

const Arrow: FC<NudgePadProps & (typeof ARROWS)[number]> = ({
  way,
  icon,
  step,
  disabled,
  onNudge,
}) => {
  const repeating = useRef<ReturnType<typeof setInterval>>(undefined);
  const release = (): void => clearInterval(repeating.current);
  useEffect(() => release, [disabled]);

  function hold(): void {
    release();
    onNudge(step, false);
    repeating.current = setInterval(() => onNudge(step, true), REPEAT_MS);
  }
  return (
    <IconButton
      label={`Nudge ${way}`}
      icon={icon}
      size={18}
      look="filled"
      repeatable
      disabled={disabled}
      delayLongPress={HOLD_MS}
      onPress={() => onNudge(step, false)}
      onLongPress={hold}
      onPressOut={release}
    />
  );
};

/** Four arrows, and the arrow keys, that each move a point by one image pixel. */
export const NudgePad = memo<NudgePadProps>(function NudgePad(props) {
  useKeys(
    Object.fromEntries(
      ARROWS.map(({ way, step }) => [way, (repeated: boolean) => props.onNudge(step, repeated)]),
    ),
  );
  return (
    <View style={styles.pad}>
      {ARROWS.map((arrow) => (
        <Arrow key={arrow.way} {...arrow} {...props} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ pad: { flexDirection: "row", gap: 2 } });
