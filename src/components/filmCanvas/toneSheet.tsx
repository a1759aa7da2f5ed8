import Slider from "@react-native-community/slider";
import type { FC } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { clamp } from "../../ceph/geometry";
import { PLAIN_TONE } from "../../ceph/tone";
import { useAppDispatch, useAppSelector } from "../../hook";
import { toneChanged } from "../../redux/viewingSlice";
import { AppText } from "../appText";
import { CheckRow } from "../checkRow";
import { IconButton } from "../iconButton";
import { Link } from "../link";
import { Sheet } from "../sheet";

/** A setting runs from a third to three times, in this many even steps each way. */
const STEPS = 10;
const RANGE = 3;

interface LevelProps {
  name: string;
  factor: number;
  onChange(factor: number): void;
}

const Level: FC<LevelProps> = ({ name, factor, onChange }) => {
  const step = Math.round((STEPS * Math.log(factor)) / Math.log(RANGE));
  const set = (next: number): void => onChange(RANGE ** (clamp(next, -STEPS, STEPS) / STEPS));
  return (
    <View>
      <AppText variant="label" figures>
        {name} {Math.round(factor * 100)}%
      </AppText>
      <View style={styles.row}>
        <IconButton
          label={`Less ${name.toLowerCase()}`}
          icon="remove"
          repeatable
          onPress={() => set(step - 1)}
        />
        <Slider
          accessibilityLabel={name}
          aria-valuenow={step}
          aria-valuemin={-STEPS}
          aria-valuemax={STEPS}
          // The slider takes a value of 0 for none at all.
          minimumValue={1}
          maximumValue={2 * STEPS + 1}
          value={step + STEPS + 1}
          step={1}
          minimumTrackTintColor={palette.green}
          maximumTrackTintColor={palette.control}
          thumbTintColor={palette.text}
          style={styles.slider}
          onValueChange={(value) => set(value - STEPS - 1)}
        />
        <IconButton
          label={`More ${name.toLowerCase()}`}
          icon="add"
          repeatable
          onPress={() => set(step + 1)}
        />
      </View>
    </View>
  );
};

export const ToneSheet: FC<{ onClose(): void }> = ({ onClose }) => {
  const dispatch = useAppDispatch();
  const tone = useAppSelector((state) => state.viewing.tone);
  return (
    <Sheet title="Adjust view" onClose={onClose} clear>
      <View>
        <Level
          name="Brightness"
          factor={tone.brightness}
          onChange={(brightness) => dispatch(toneChanged({ brightness }))}
        />
        <Level
          name="Contrast"
          factor={tone.contrast}
          onChange={(contrast) => dispatch(toneChanged({ contrast }))}
        />
        <View style={styles.row}>
          <CheckRow
            title="Invert"
            checked={tone.inverted}
            onChange={(inverted) => dispatch(toneChanged({ inverted }))}
          />
          <Link title="Reset" onPress={() => dispatch(toneChanged(PLAIN_TONE))} />
        </View>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  slider: { flex: 1, height: metrics.target },
});
