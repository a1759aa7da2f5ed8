import { memo } from "react";
import { StyleSheet } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { AppText } from "../../../components/appText";
import { Icon } from "../../../components/icon";
import { IconButton } from "../../../components/iconButton";
import { Tappable } from "../../../components/tappable";
import type { Tracer } from "../useTracer";

interface EditToolsProps {
  tracer: Tracer;
  canUndo: boolean;
  canRedo: boolean;
  canRemove: boolean;
  quickTrace: boolean;
}

export const EditTools = memo<EditToolsProps>(function EditTools({
  tracer,
  canUndo,
  canRedo,
  canRemove,
  quickTrace,
}) {
  const color = quickTrace ? palette.textOnGreen : palette.text;
  return (
    <>
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        repeatable
        disabled={!canUndo}
        onPress={tracer.undo}
      />
      <IconButton
        label="Redo"
        icon="arrow-redo-outline"
        repeatable
        disabled={!canRedo}
        onPress={tracer.redo}
      />
      <IconButton
        label="Remove landmark"
        icon="trash-outline"
        disabled={!canRemove}
        onPress={tracer.remove}
      />
      <Tappable
        role="switch"
        aria-label="Quick trace"
        aria-checked={quickTrace}
        style={[styles.quick, quickTrace && styles.on]}
        onPress={tracer.toggleQuickTrace}
      >
        <Icon name={quickTrace ? "flash" : "flash-outline"} size={18} color={color} />
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
          Quick
        </AppText>
      </Tappable>
    </>
  );
});

const styles = StyleSheet.create({
  quick: {
    minHeight: metrics.target,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 10,
    borderRadius: metrics.target / 2,
  },
  on: { backgroundColor: palette.green },
});
