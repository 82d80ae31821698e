/** Phones move keyboard focus by position on screen, so they need no props. */
export const VISUAL_TAB_ORDER_PROPS: object = {};
