import { type FC, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { palette } from "../../assets/colors";
import { typeface } from "../../assets/fonts";
import { metrics } from "../../assets/metrics";
import { useAnnouncement } from "../../hook/useAnnouncement";
import { AppText } from "../appText";
import { Icon } from "../icon";
import { IconButton } from "../iconButton";

interface InputBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Spelling checks and form history are off: both can carry a patient's name off the device. */
const InputBox: FC<InputBoxProps> = ({ label, invalid, before, after, ...input }) => {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance="dark"
        returnKeyType="done"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.textMuted}
        style={styles.input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {after}
    </View>
  );
};

interface FieldProps extends Omit<InputBoxProps, "invalid"> {
  error?: string | null;
  /** A button on the same line. */
  beside?: ReactNode;
}

export const Field: FC<FieldProps> = ({ error, beside, ...input }) => {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="strong">{input.label}</AppText>
      <View style={styles.line}>
        <InputBox invalid={Boolean(error)} {...input} />
        {beside}
      </View>
      {error ? (
        <AppText variant="note" role="alert" color={palette.textError}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
};

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export const SearchField: FC<SearchFieldProps> = ({ label, value, onChange }) => (
  <View style={styles.line}>
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      returnKeyType="search"
      before={<Icon name="search" size={20} color={palette.textMuted} />}
      after={
        value !== "" && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            color={palette.textMuted}
            onPress={() => onChange("")}
          />
        )
      }
    />
  </View>
);

const styles = StyleSheet.create({
  field: { gap: 8 },
  line: { flexDirection: "row", gap: metrics.gap },
  box: {
    flex: 1,
    minHeight: metrics.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.green },
  invalid: { borderColor: palette.textError },
  // Below 16, Safari on a phone zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    fontFamily: typeface.regular,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
