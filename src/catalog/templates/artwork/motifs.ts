/** A flying bird, 50 wide, centered on the origin. */
export const BIRD = 'M-24 -6Q-10 -14 0 0Q10 -16 26 -10Q10 -9 0 7Q-10 -7 -24 -6Z';

/** 164 wide, with the middle of its flat base at the origin. */
export const CLOUD = 'M-80 0C-70 -16 -50 -18 -38 -14C-28 -40 14 -42 28 -18C48 -24 72 -16 84 0Z';

/** A flower head, 50 tall, with its base at the origin. */
export const TULIP = 'M0 0C-24 0 -28 -26 -24 -44L-10 -30L0 -50L10 -30L24 -44C28 -26 24 0 0 0Z';

/** 92 wide, with its knot at the origin. */
export const BALLOON = 'M0 0C-26 -8 -46 -40 -46 -66A46 48 0 0 1 46 -66C46 -40 26 -8 0 0L8 11H-8Z';

/** An open curve in the coordinates of `BALLOON`. */
export const BALLOON_HIGHLIGHT = 'M-32 -68Q-30 -92 -10 -99';
