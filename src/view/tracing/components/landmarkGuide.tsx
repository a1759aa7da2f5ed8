import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { palette } from "../../../assets/colors";
import { GLOSSARY } from "../../../ceph/glossary";
import type { LandmarkCode } from "../../../ceph/landmarks";
import { AppText } from "../../../components/appText";
import { IconButton } from "../../../components/iconButton";
import type { Tracer } from "../useTracer";

const MAX_TEXT_SCALE = 1.5;

interface LandmarkGuideProps {
  code: LandmarkCode;
  tracer: Tracer;
}

export const LandmarkGuide = memo<LandmarkGuideProps>(function LandmarkGuide({ code, tracer }) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_TEXT_SCALE);
  // Room for the longest tip, so that the film does not move from one landmark to the next.
  const tipLines = Math.max(2, Math.ceil((500 * scale) / (width - 120)));
  return (
    <View style={styles.guide}>
      <IconButton
        label="Prev"
        icon="chevron-back"
        look="outlined"
        repeatable
        onPress={tracer.previous}
      />
      <View aria-live="polite" style={[styles.texts, { minHeight: (22 + 17 * tipLines) * scale }]}>
        <AppText
          testID="current-landmark"
          variant="strong"
          centred
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          <AppText variant="strong" color={palette.orange} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {code}
          </AppText>{" "}
          · {GLOSSARY[code].name}
        </AppText>
        <AppText variant="note" centred maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {GLOSSARY[code].tip}
        </AppText>
      </View>
      <IconButton
        label="Next"
        icon="chevron-forward"
        look="outlined"
        repeatable
        onPress={tracer.next}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  guide: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  texts: { flex: 1, justifyContent: "center", gap: 1 },
});
