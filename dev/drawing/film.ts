import { EVERYWHERE, VIEW } from "./frame";
import { mandible } from "./mandible";
import { markings } from "./markings";
import { midface } from "./midface";
import { neck } from "./neck";
import { layers } from "./paint";
import { skullBase } from "./skullBase";
import { softTissue } from "./softTissue";
import { teeth } from "./teeth";
import { vault } from "./vault";

/** Digital X-ray units enhance edges and leave grain, and the eye knows a radiograph by both. */
const DETECTOR = `<filter id="detector" filterUnits="userSpaceOnUse" ${EVERYWHERE}>
  <feGaussianBlur stdDeviation="2"/>
  <feComposite in2="SourceGraphic" operator="arithmetic" k2="-0.3" k3="1.37" k4="-0.012" result="enhanced"/>
  <feTurbulence type="fractalNoise" baseFrequency="2.9" numOctaves="2"/>
  <feColorMatrix values="1 0 0 0 0 1 0 0 0 0 1 0 0 0 0 0 0 0 0 1"/>
  <feComposite in2="enhanced" operator="arithmetic" k1="0.08" k2="0.06" k3="0.96" k4="-0.03"/>
</filter>`;

export const film = (): string =>
  `<svg viewBox="${VIEW.x} ${VIEW.y} ${VIEW.width} ${VIEW.height}" color-interpolation-filters="sRGB">
    ${DETECTOR}
    <g filter="url(#detector)">
      <rect ${EVERYWHERE} fill="#0E0E0E"/>
      ${layers(softTissue(), vault(), neck(), skullBase(), midface(), mandible(), teeth())}
    </g>
    ${markings()}
  </svg>`;
