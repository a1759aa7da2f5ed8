import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { metrics } from "../../../assets/metrics";
import { type CaseSummary, searchCases } from "../../../ceph/case";
import { EmptyState } from "../../../components/emptyState";
import { SearchField } from "../../../components/field";
import { Notice } from "../../../components/notice";
import { useAppDispatch, useAppSelector } from "../../../hook";
import { preferencesChanged } from "../../../redux/preferencesSlice";
import { CardList } from "./cardList";
import type { CaseCardProps } from "./caseCard";

interface LibraryProps extends Omit<CaseCardProps, "summary"> {
  cases: CaseSummary[];
}

export const Library = memo<LibraryProps>(function Library({ cases, ...handlers }) {
  const dispatch = useAppDispatch();
  const noticeSeen = useAppSelector((state) => state.preferences.edited.backupNoticeSeen);
  const [query, setQuery] = useState("");
  // A search that is left standing must not hide a case that has just been added.
  const [count, setCount] = useState(cases.length);
  if (count !== cases.length) setCount(cases.length);
  if (count < cases.length) setQuery("");
  const found = useMemo(() => searchCases(cases, query), [cases, query]);

  const backupNotice = (
    <Notice
      icon="shield-checkmark-outline"
      text="Cases are kept only on this device, and in no cloud backup. A case file is your backup: save one from Results, under Export."
      actions={[
        {
          title: "Got it",
          onPress: () => dispatch(preferencesChanged({ backupNoticeSeen: true })),
        },
      ]}
      style={styles.notice}
    />
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search cases" value={query} onChange={setQuery} />
      </View>
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title="No case matches"
          message="Try another part of the label."
        />
      ) : (
        <CardList
          cases={found}
          query={query}
          header={noticeSeen ? null : backupNotice}
          {...handlers}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: metrics.gutter, paddingTop: 6, paddingBottom: metrics.gap },
  notice: { marginBottom: metrics.gap },
});
