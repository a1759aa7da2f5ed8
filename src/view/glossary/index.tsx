import { type FC, useRef, useState } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { metrics } from "../../assets/metrics";
import { searchGlossary } from "../../ceph/glossary";
import type { LandmarkCode } from "../../ceph/landmarks";
import { EmptyState } from "../../components/emptyState";
import { SearchField } from "../../components/field";
import { Sheet } from "../../components/sheet";
import { useIsDrawn } from "../../hook/useIsDrawn";
import type { ScreenProps } from "../../router/routes";
import { Entry, LEAST_HEIGHT } from "./components/entry";

const Entries: FC<{ openAt: LandmarkCode | undefined }> = ({ openAt }) => {
  const [query, setQuery] = useState("");
  const scroller = useRef<ScrollView>(null);
  const found = searchGlossary(query);
  const inSight = Math.ceil(useWindowDimensions().height / LEAST_HEIGHT);
  const shown = useIsDrawn()
    ? found
    : found.slice(0, (openAt ? found.indexOf(openAt) : 0) + inSight);
  const scrollTo = (y: number): void => scroller.current?.scrollTo({ y, animated: false });

  function search(text: string): void {
    setQuery(text);
    scrollTo(0);
  }
  const reveal = ({ nativeEvent }: LayoutChangeEvent): unknown =>
    query === "" && scrollTo(nativeEvent.layout.y);

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search landmarks" value={query} onChange={search} />
      </View>
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title="No landmark matches"
          message="Search by code, such as Pog, or by name, such as nasion."
        />
      ) : (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          {shown.map((code) => (
            <View key={code} onLayout={code === openAt ? reveal : undefined}>
              <Entry code={code} current={code === openAt} />
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
};

export const GlossaryScreen: FC<ScreenProps<"Glossary">> = ({ navigation, route }) => (
  <Sheet title="Glossary" tall onClose={navigation.goBack}>
    <Entries openAt={route.params?.landmark} />
  </Sheet>
);

const styles = StyleSheet.create({
  search: { paddingHorizontal: metrics.gutter, paddingBottom: metrics.gap },
  list: { paddingHorizontal: metrics.gutter, paddingBottom: metrics.gutter, gap: metrics.gap },
});
