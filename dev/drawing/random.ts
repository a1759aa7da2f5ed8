import { seededRandom } from "../statistics";

// Seeded, so that drawing again gives the same film.
const random = seededRandom(1931);

export const between = (low: number, high: number): number => low + random() * (high - low);

/** A smooth, irregular function of distance that stays between −1 and 1. */
export function waver(wavelengthMm: number): (mm: number) => number {
  const waves = [1, 2.3, 4.9].map((overtone) => ({
    rate: (overtone * between(0.8, 1.2) * 2 * Math.PI) / wavelengthMm,
    phase: between(0, 2 * Math.PI),
    height: 0.6 / overtone,
  }));
  return (mm) =>
    waves.reduce((sum, wave) => sum + wave.height * Math.sin(wave.rate * mm + wave.phase), 0);
}
