/** How a film is viewed: inverted or not, then multiplied, then stretched about mid-grey. */
export interface Tone {
  inverted: boolean;
  brightness: number;
  contrast: number;
}

export const PLAIN_TONE: Tone = { inverted: false, brightness: 1, contrast: 1 };

export interface BlendLayer {
  mode: "difference" | "multiply" | "color-dodge" | "screen" | "color-burn";
  /** From 0, black, to 1, white. */
  grey: number;
}

/**
 * A tone as flat grey layers, for platforms with no contrast or invert filter. Any straight-line
 * change of grey is one scaling about black followed by one about white.
 */
export function blendLayers({ inverted, brightness, contrast }: Tone): BlendLayer[] {
  const aboutWhite = (1 + contrast) / 2;
  const aboutBlack = (brightness * contrast) / aboutWhite;
  const layers: BlendLayer[] = [];
  if (inverted) layers.push({ mode: "difference", grey: 1 });
  if (aboutBlack < 1) layers.push({ mode: "multiply", grey: aboutBlack });
  if (aboutBlack > 1) layers.push({ mode: "color-dodge", grey: 1 - 1 / aboutBlack });
  if (aboutWhite < 1) layers.push({ mode: "screen", grey: 1 - aboutWhite });
  if (aboutWhite > 1) layers.push({ mode: "color-burn", grey: 1 / aboutWhite });
  return layers;
}
