export const palette = {
  screen: "#0E2432",
  bar: "#05121A",
  card: "#243844",
  dialog: "#31444F",
  control: "#3E5360",
  rule: "#354C59",
  /** A reference range, on a card. */
  band: "#5B7382",
  scrim: "rgba(0, 0, 0, 0.5)",
  /** Behind controls that float over a film. */
  veil: "rgba(5, 18, 26, 0.88)",

  text: "#FFFFFF",
  textSoft: "#C5D3E3",
  textMuted: "#ABB3BC",
  /** White on the green fails WCAG AA. */
  textOnGreen: "#05121A",
  /** The button red is too dark to read as text on slate. */
  textError: "#FFB0A8",
  /** The line blue is too dark to read as text on a card. */
  textLink: "#7CCBF5",

  green: "#36B97C",
  blue: "#25A0E2",
  orange: "#FFA500",
  red: "#B93636",
} as const;

export type Color = (typeof palette)[keyof typeof palette];
