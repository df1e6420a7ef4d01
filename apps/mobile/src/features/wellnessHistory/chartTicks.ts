export const SCORE_TICKS = [0, 20, 40, 60, 80, 100];
export const ITEM_TICKS = [1, 2, 3, 4, 5];
