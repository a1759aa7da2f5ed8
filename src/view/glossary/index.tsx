import { type FC, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { metrics } from "../../assets/metrics";
import { searchGlossary } from "../../ceph/glossary";
import type { LandmarkCode } from "../../ceph/landmarks";
import { EmptyState } from "../../components/emptyState";
import { SearchField } from "../../components/field";
import { Sheet } from "../../components/sheet";
import type { ScreenProps } from "../../router/routes";
import { EntryList } from "./components/entryList";

const Entries: FC<{ openAt: LandmarkCode | undefined }> = ({ openAt }) => {
  const [query, setQuery] = useState<string>();
  const found = useMemo(() => searchGlossary(query ?? ""), [query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search landmarks" value={query ?? ""} onChange={setQuery} />
      </View>
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title="No landmark matches"
          message="Search by code, such as Pog, or by name, such as nasion."
        />
      ) : (
        <EntryList
          codes={found}
          marked={openAt}
          openAt={query === undefined ? openAt : undefined}
        />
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
});
