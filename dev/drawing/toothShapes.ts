import { line, loop, type Curve } from "./curve";

/**
 * A tooth in its own frame, in millimetres. The origin is the edge or cusp that a tracer marks,
 * x runs toward the lips and y toward the root tip, which a one-rooted tooth has at (0, length).
 */
export interface ToothShape {
  length: number;
  /** From the back of the neck, over the biting surface, to the front of the neck. */
  crown: Curve;
  /** On from there, round the roots. */
  roots: Curve;
  pulp: Curve;
  /** Cusps and roots on the side of the tongue, which show faintly behind the rest. */
  lingual?: Curve;
}

export const UPPER_INCISOR: ToothShape = {
  length: 23.5,
  crown: line`-3.3,10.6 -3.5,8.8 -2.3,6.4 -1.3,3.4 -0.8,0.7 0,0 0.9,0.7 2.4,3.8 3.4,7.6 3.2,10.6`,
  roots: line`3.2,10.6 2.8,15 1.9,20 1,22.7 0,23.5 -1,22.6 -2,19 -2.9,14.4 -3.3,10.6`,
  pulp: loop`0.2,4.8! 0.8,9 0.7,13 0.4,19 0,23.3! -0.35,19 -0.7,13 -0.8,9.6`,
};

export const LOWER_INCISOR: ToothShape = {
  length: 21.6,
  crown: line`-2.8,9 -2.8,7.4 -1.8,4.8 -1.1,2.4 -0.75,0.6 0,0 0.8,0.6 1.9,3.4 2.8,6.8 2.7,9`,
  roots: line`2.7,9 2.5,13 1.7,18 0.9,20.8 0,21.6 -0.9,20.8 -1.8,17.6 -2.6,13 -2.8,9`,
  pulp: loop`0.1,4.2! 0.65,8.4 0.6,12 0.3,17.5 0,21.4! -0.3,17.5 -0.6,12 -0.65,8.6`,
};

export const CANINE: ToothShape = {
  length: 25,
  crown: line`-2.7,9.4 -3.4,6.4 -3.4,3.4 -1.7,1.3 0,0 1.7,1.1 3.2,3.2 3.3,6.4 2.8,9.4`,
  roots: line`2.8,9.4 2.4,15 1.5,21 0,25 -1.2,22.4 -2.2,16 -2.7,9.4`,
  pulp: loop`0,4.6! 0.75,9 0.5,16 0,24.6! -0.5,16 -0.75,9`,
};

export const PREMOLAR: ToothShape = {
  length: 21,
  crown: line`-2.4,7.6 -3.1,5.2 -3.3,2.8 -1.9,1.1 0,0 1.9,1.1 3.3,2.8 3.1,5.2 2.4,7.6`,
  roots: line`2.4,7.6 2.1,12 1.7,17 0.9,20.1 0,21 -0.9,20.1 -1.4,17 -2,12.6 -2.4,7.6`,
  pulp: loop`0,4.2! 0.7,7.4 0.42,13 0,20.7! -0.42,13 -0.7,7.4`,
};

export const UPPER_MOLAR: ToothShape = {
  length: 19,
  crown: line`-6.6,7.2 -7.6,4.4 -7.3,1.8 -5.2,0.3 -3.6,1 -2.6,1.8! -1.3,0.8 0,0 1.1,0.6 2.2,1.8 2.8,3.6 1.9,7.2`,
  roots: line`1.9,7.2 2.1,11.5 1.7,16 0.9,18.3 0,19 -0.9,17.6 -1.3,13.4 -2.4,11 -3.6,13.2 -4.6,17 -5.9,18.4 -6.8,16.4 -6.6,11 -6.6,7.2`,
  pulp: loop`-0.6,5.2! 0.1,8 0.7,12.5 0,18.6! 0,12.6 -0.7,8.8 -2.4,8.1 -4.1,8.8 -4.8,12.6
    -5.9,18! -5.5,12.4 -4.9,8 -4.5,5.2! -2.5,6`,
  lingual: loop`-6.4,3 -5,0.8 -2.4,0.2 0.6,1.4 1.2,5 0.2,11 -1,17 -2.6,20.2 -4.2,17 -5.2,11`,
};

export const LOWER_MOLAR: ToothShape = {
  length: 20,
  crown: line`-7,7 -8,4.2 -7.8,1.8 -6.7,0.8 -5.8,1.2! -4.1,0.3 -2.1,1.6! -1.1,0.7 0,0 1.1,0.6 2.3,1.7
    2.9,3.4 2,7`,
  roots: line`2,7 2.1,12 1.6,16.4 0.7,19 -0.4,20 -1.3,18.6 -1.4,13.6 -2.6,10.6 -3.9,13.4 -5.2,17.8
    -6.9,19.4 -7.5,16.6 -7.2,11.4 -7,7`,
  pulp: loop`-0.3,4.6! 0.4,8 0.7,13 -0.2,19.6! 0,13 -0.9,8.7 -2.6,8.1 -4.3,8.7 -5.3,13
    -6.7,19! -6,12.8 -5.4,8 -4.8,5! -2.6,5.8`,
  lingual: loop`-7.4,3 -5.8,0.4 -3.8,0.9 -1.8,0.5 1.6,2 1.4,6 -6.4,6`,
};
