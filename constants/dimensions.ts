export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER_RADIUS = { badge: 2, control: 4, dialog: 8 } as const;

export const BORDER_WIDTH = 1;
export const STRIPE_WIDTH = 3;
export const TOUCH_TARGET_SIZE = 44;
export const LARGE_TOUCH_TARGET_SIZE = 56;
export const HEADER_HEIGHT = 72;
export const SHORT_HEADER_HEIGHT = 56;

export const TABLET_MIN_WIDTH = 600;
export const SPLIT_VIEW_MIN_WIDTH = 900;
export const FORM_MAX_WIDTH = 640;
export const DETAIL_PANE_WIDTH = 340;
export const EXPANDED_DRAWER_WIDTH = 248;
export const RAIL_WIDTH = 76;
