export const metrics = {
  gutter: 20,
  gap: 12,
  radius: 10,
  /** The least size of anything that can be tapped. */
  target: 44,
  /** The height of fields and main buttons. */
  control: 58,
  /** The width of a column of content in a wide window. */
  column: 680,
  /** The width of the panel beside a film. */
  panel: { width: 372, minWidth: 320, maxWidth: "52%" },
} as const;
