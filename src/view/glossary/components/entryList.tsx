import { type FC, useEffect, useLayoutEffect, useRef } from "react";
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { metrics } from "../../../assets/metrics";
import type { LandmarkCode } from "../../../ceph/landmarks";
import { useIsDrawn } from "../../../hook/useIsDrawn";
import { Entry, LEAST_HEIGHT } from "./entry";

const HOLD_PLACE = { minIndexForVisible: 0 };

interface EntryListProps {
  codes: LandmarkCode[];
  marked: LandmarkCode | undefined;
  /** The entry to open at. Without one, the list starts afresh at its top. */
  openAt: LandmarkCode | undefined;
}

/** Its first frame has only the entries in sight. The rest are then added above and below them. */
export const EntryList: FC<EntryListProps> = ({ codes, marked, openAt }) => {
  const scroller = useRef<ScrollView>(null);
  const opened = useRef<View>(null);
  const whole = useIsDrawn();
  const first = openAt ? codes.indexOf(openAt) : 0;
  const inSight = Math.ceil(useWindowDimensions().height / LEAST_HEIGHT);

  const scrollTo = (y: number): void => scroller.current?.scrollTo({ y, animated: false });
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void => scrollTo(nativeEvent.layout.y);
  // `reveal` comes a frame late. Until then HOLD_PLACE serves a phone, and this a browser.
  useLayoutEffect(() => {
    if (whole && opened.current && Platform.OS === "web") scrollTo(opened.current.offsetTop);
  }, [whole]);
  useEffect(() => {
    if (!openAt) scrollTo(0);
  }, [codes, openAt]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={openAt && HOLD_PLACE}
      contentContainerStyle={styles.list}
    >
      {(whole ? codes : codes.slice(first, first + inSight)).map((code) => (
        <View key={code} {...(code === openAt && { ref: opened, onLayout: reveal })}>
          <Entry code={code} current={code === marked} />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: metrics.gutter, paddingBottom: metrics.gutter, gap: metrics.gap },
});
