import { memo } from "react";
import { Image, StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { clamp, times } from "../../../ceph/geometry";
import { GLOSSARY } from "../../../ceph/glossary";
import type { LandmarkCode } from "../../../ceph/landmarks";
import { measurementsUsing } from "../../../ceph/measure/catalogue";
import { PRACTICE_FILM } from "../../../ceph/practiceFilm";
import { AppText } from "../../../components/appText";

const SKULL: number = require("../../../assets/images/skull.jpg");
const WINDOW = 116;
/** Of an entry: its picture, and two lines of text with their margins. */
export const LEAST_HEIGHT = WINDOW + 70;
const RING = 12;
/** Points to a pixel of the drawing: the window holds about 65 mm of it. */
const SCALE = 0.2;
const DRAWN = { width: PRACTICE_FILM.width * SCALE, height: PRACTICE_FILM.height * SCALE };

function usedBy(code: LandmarkCode): string {
  const names = new Map<string, string[]>();
  for (const { analysis, name } of measurementsUsing(code))
    names.set(analysis.name, [...(names.get(analysis.name) ?? []), name]);
  return [...names].map(([analysis, readings]) => `${analysis}: ${readings.join(", ")}.`).join(" ");
}

interface EntryProps {
  code: LandmarkCode;
  current: boolean;
}

export const Entry = memo<EntryProps>(function Entry({ code, current }) {
  const { name, definition, tip, paired } = GLOSSARY[code];
  const { x, y } = times(PRACTICE_FILM.points[code], SCALE);
  const left = clamp(WINDOW / 2 - x, WINDOW - DRAWN.width, 0);
  const top = clamp(WINDOW / 2 - y, WINDOW - DRAWN.height, 0);
  return (
    <View testID={`glossary-${code}`} style={[styles.card, current && styles.current]}>
      <View style={styles.top}>
        <View
          accessible
          role="img"
          aria-label={`${name} on a drawing of the skull`}
          style={styles.window}
        >
          <Image source={SKULL} style={[styles.skull, { left, top }]} />
          <View style={[styles.ring, { left: left + x - RING / 2, top: top + y - RING / 2 }]} />
        </View>
        <View style={styles.texts}>
          <AppText variant="strong" role="heading" aria-level={2}>
            <AppText variant="strong" color={palette.orange}>
              {code}
            </AppText>{" "}
            · {name}
          </AppText>
          <AppText variant="note">{definition}</AppText>
        </View>
      </View>
      <AppText variant="note">
        <AppText variant="label">Tip. </AppText>
        {tip}
        {paired && " Where the two sides show as two outlines, mark halfway between them."}
      </AppText>
      <AppText variant="caption">Used by {usedBy(code)}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: metrics.gap,
    gap: 8,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  current: { borderColor: palette.orange },
  top: { flexDirection: "row", gap: metrics.gap },
  window: {
    width: WINDOW,
    height: WINDOW,
    borderRadius: 6,
    overflow: "hidden",
    backgroundColor: palette.bar,
  },
  skull: { position: "absolute", ...DRAWN },
  ring: {
    position: "absolute",
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: palette.orange,
  },
  texts: { flex: 1, gap: 4 },
});
