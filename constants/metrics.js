export const SPACE = { xs: 5, sm: 10, md: 15, lg: 20, xl: 25 };

export const RADIUS = { key: 6, tile: 10, panel: 25, round: 999 };

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

export const TOP_BAR_HEIGHT = 50;

/** The Mac list sits beside the other screens in a window of at least this size. */
export const TWO_PANES = { minWidth: 768, minHeight: 500, listWidth: 340 };
