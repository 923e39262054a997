export type Offset = [eastM: number, northM: number];

export function createShape(...offsetsM: Offset[]): Offset[] {
  return offsetsM;
}

export const STRAIGHT_4_KM = createShape([0, 0], [4000, 0]);

export const OUT_AND_BACK_2_KM = createShape([0, 0], [1000, 0], [0, 0]);

/** An anticlockwise square. */
export const LOOP_10_KM = createShape([0, 0], [2500, 0], [2500, 2500], [0, 2500], [0, 0]);

/** A 1 km stem, an anticlockwise 4 km square, and the stem again. */
export const LOLLIPOP_6_KM = createShape([-1000, 0], [0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0], [-1000, 0]);

/** Crosses itself at 0,0: eastwards after 2 km, and southwards after 6 km. */
export const FIGURE_OF_EIGHT_8_KM = createShape(
  [-1000, -1000],
  [-1000, 0],
  [1000, 0],
  [1000, 1000],
  [0, 1000],
  [0, -1000],
  [-1000, -1000],
);

/** 2 km eastwards, with a 300 m spur to the north halfway. */
export const SPUR_2600_M = createShape([0, 0], [1000, 0], [1000, 300], [1000, 0], [2000, 0]);
