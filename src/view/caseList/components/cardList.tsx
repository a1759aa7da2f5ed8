import { type FC, memo, type ReactElement, useRef } from "react";
import { type CellRendererProps, FlatList, StyleSheet, View } from "react-native";
import { metrics } from "../../../assets/metrics";
import type { CaseSummary } from "../../../ceph/case";
import { CaseCard, type CaseCardProps } from "./caseCard";

/** In a browser the list renders every cell again each time that it adds one. */
const Cell = memo<CellRendererProps<CaseSummary>>(
  function Cell({ item: _item, index: _index, cellKey: _key, onLayout, ...props }) {
    // Behind another screen it has no height, which the list would take for its own.
    return (
      <View
        {...props}
        onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
      />
    );
  },
  (a, b) => a.item === b.item,
);

interface CardListProps extends Omit<CaseCardProps, "summary"> {
  cases: CaseSummary[];
  header: ReactElement | null;
}

/** The handlers must stay the same from one render to the next. */
export const CardList: FC<CardListProps> = ({ cases, header, ...handlers }) => {
  // A browser reports a scroll's end late. If the list is hidden by then, it takes itself to be at
  // its top and draws the wrong rows, until a scroll tells it otherwise.
  const list = useRef<FlatList<CaseSummary>>(null);
  const place = useRef({ offset: 0, lost: false });
  return (
    <FlatList
      ref={list}
      data={cases}
      renderItem={({ item }) => <CaseCard summary={item} {...handlers} />}
      CellRendererComponent={Cell}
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
