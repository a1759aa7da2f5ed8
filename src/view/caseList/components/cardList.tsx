import { type FC, memo, type ReactElement, useEffect, useRef } from "react";
import { type CellRendererProps, FlatList, StyleSheet, View } from "react-native";
import { metrics } from "../../../assets/metrics";
import type { CaseSummary } from "../../../ceph/case";
import { CaseCard, type CaseCardProps, useCardHeight } from "./caseCard";

/** In a browser the list renders every cell again each time that it adds one. */
const Cell = memo<CellRendererProps<CaseSummary>>(
  function Cell({ item: _item, index: _index, cellKey: _key, ...props }) {
    return <View {...props} />;
  },
  (a, b) => a.item === b.item,
);

interface CardListProps extends Omit<CaseCardProps, "summary"> {
  cases: CaseSummary[];
  /** Each new one starts at the top. */
  query: string;
  header: ReactElement | null;
}

/** The handlers must stay the same from one render to the next. */
export const CardList: FC<CardListProps> = ({ cases, query, header, ...handlers }) => {
  const length = useCardHeight() + metrics.gap;
  const list = useRef<FlatList<CaseSummary>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  // A browser reports a scroll's end late. If the list is hidden by then, it takes itself to be at
  // its top and draws the wrong rows, until a scroll tells it otherwise.
  const place = useRef({ offset: 0, lost: false });
  return (
    <FlatList
      ref={list}
      data={cases}
      renderItem={({ item }) => <CaseCard summary={item} {...handlers} />}
      CellRendererComponent={Cell}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      ListHeaderComponent={header}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={7}
      maxToRenderPerBatch={2}
      windowSize={5}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        if (layoutMeasurement.height > 0) place.current = { offset: contentOffset.y, lost: false };
        else place.current.lost = true;
      }}
      onLayout={() => {
        const { offset, lost } = place.current;
        if (lost) list.current?.scrollToOffset({ offset: offset - 1, animated: false });
      }}
    />
  );
};

const styles = StyleSheet.create({ list: { paddingHorizontal: metrics.gutter } });
