import { palette } from "../../src/assets/colors";

const PROFILE = `M60 0C63 7 64.5 14 63.5 21C63 25 62 27 64 31L73.5 46C75.5 49.5 73 52 69.5 53
  C66 54 65.5 56 66.5 59L67.5 62Q68 64.5 64 66Q67.5 68 66 71C64.5 73.5 62 74 62.5 78
  C63.5 85 61 89.5 54 89.5C44 89.5 37 89 35 100`;

/** A sheet with a turned corner, a profile on it, and the angle at nasion. It is 100 units tall. */
const MARK = `<path d="M32 1L60 0H82Q92 0 92 10V90Q92 100 82 100H35Z" fill="${palette.green}"/>
  <path d="${PROFILE}H18Q8 100 8 90V22L26 16L30 0Z" fill="${palette.text}"/>
  <path d="M30 0V15Q30 22 23 22H8Z" fill="${palette.blue}"/>
  <g fill="${palette.screen}">
    <path d="M22 41L51 32L48 72" fill="none" stroke="${palette.screen}" stroke-width="3.6"/>
    <circle cx="22" cy="41" r="5.4"/>
    <circle cx="48" cy="72" r="5.4"/>
    <circle cx="51" cy="32" r="5.8" fill="${palette.orange}" stroke="${palette.screen}" stroke-width="2.8"/>
  </g>`;

/** The mark, centred in a square and taking `share` of its height. */
export function logo(share: number, background = "none"): string {
  const side = 100 / share;
  const start = 50 - side / 2;
  return `<svg viewBox="${start} ${start} ${side} ${side}" style="background:${background}">${MARK}</svg>`;
}
