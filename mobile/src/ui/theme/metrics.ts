export const SCREEN_PADDING = 16;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { field: 14, button: 16, card: 20, tile: 24 };
