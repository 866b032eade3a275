export const GUTTER = 16;
export const ITEM_GAP = 10;
export const PANEL_RADIUS = 20;
export const BUTTON_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;
/** Menus keep a centered column of this width on tablets and in landscape. */
export const MAX_COLUMN_WIDTH = 680;
