export const TALLEST_POLE_M = 10;
export const USUAL_POLES_M = [1.5, 1.8, 2];
