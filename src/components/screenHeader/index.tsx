import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { metrics } from "../../assets/metrics";
import { AppText } from "../appText";
import { IconButton } from "../iconButton";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** In place of the back button. */
  left?: ReactNode;
  action?: ReactNode;
}

export const ScreenHeader = memo<HeaderProps>(function ScreenHeader({
  title,
  subtitle,
  left,
  action,
}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {left ?? (
          <IconButton label="Back" icon="arrow-back" look="outlined" onPress={navigation.goBack} />
        )}
      </View>
      <View style={styles.titles}>
        <AppText
          variant={subtitle ? "heading" : "title"}
          role="heading"
          aria-level={1}
          centred
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" centred numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 6,
  },
  side: { width: metrics.target, height: metrics.target },
  titles: { flex: 1 },
});
