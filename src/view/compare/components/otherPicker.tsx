import { type FC, useState } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { metrics } from "../../../assets/metrics";
import { type Case, searchCases, summaryText } from "../../../ceph/case";
import type { Compared } from "../../../ceph/compare/comparison";
import { PRACTICE_REFERENCE } from "../../../ceph/practiceFilm";
import { ActionRow, type ActionRowProps } from "../../../components/actionRow";
import { AppText } from "../../../components/appText";
import { SearchField } from "../../../components/field";
import { Screen } from "../../../components/screen";
import { ScreenHeader } from "../../../components/screenHeader";
import { useAppDispatch, useAppSelector } from "../../../hook";
import { loadCase } from "../../../redux/cases";
import { reported } from "../../../redux/problems";

interface OtherPickerProps {
  traced: Case;
  onPick(other: Compared | null): void;
}

interface Choice {
  key: string;
  sameFilm: boolean;
  row: ActionRowProps;
}

export const OtherPicker: FC<OtherPickerProps> = ({ traced, onPick }) => {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const [query, setQuery] = useState("");
  const pick = (id: string): Promise<void> =>
    dispatch(reported("This case can't be opened", loadCase(id))).then(onPick);

  const choices: Choice[] = searchCases(library, query)
    .filter(({ id }) => id !== traced.id)
    .map((summary) => ({
      key: summary.id,
      sameFilm: summary.filmId === traced.film.id,
      row: {
        icon: "git-compare-outline",
        title: summary.label,
        detail: summaryText(summary),
        onPress: () => pick(summary.id),
      },
    }));
  choices.push({
    key: "practice",
    sameFilm: PRACTICE_REFERENCE.film.sha256 === traced.film.sha256,
    row: {
      icon: "school-outline",
      title: PRACTICE_REFERENCE.label,
      detail: "The points that the drawing was made from.",
      onPress: () => onPick(PRACTICE_REFERENCE),
    },
  });
  const sections = [
    {
      title: "On the same film",
      hint: "See how far each point lies from another tracing's. Trace again, in the case list, makes one.",
      data: choices.filter(({ sameFilm }) => sameFilm),
    },
    {
      title: "On another film",
      hint: "Superimpose two films, such as before and after.",
      data: choices.filter(({ sameFilm }) => !sameFilm),
    },
  ];

  return (
    <Screen>
      <ScreenHeader title="Compare" subtitle={traced.label} />
      <View style={styles.search}>
        <SearchField label="Search cases" value={query} onChange={setQuery} />
      </View>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ActionRow {...item.row} />
          </View>
        )}
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <AppText variant="heading" role="heading" aria-level={2}>
              {section.title}
            </AppText>
            <AppText variant="note">{section.hint}</AppText>
          </View>
        )}
        renderSectionFooter={({ section }) =>
          section.data.length === 0 ? (
            <AppText variant="caption">No case to show here.</AppText>
          ) : null
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: metrics.gutter, paddingVertical: 6 },
  list: { paddingHorizontal: metrics.gutter, paddingBottom: metrics.gutter },
  heading: { gap: 4, paddingTop: 16, paddingBottom: metrics.gap },
  item: { marginBottom: metrics.gap },
});
