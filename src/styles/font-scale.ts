/** Limits titles, badges and navigation labels: at 200%, one word of them is wider than its space. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
