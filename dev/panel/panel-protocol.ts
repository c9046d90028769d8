/** The gateway adds a meta element of this name to every page. Without it, the bundle runs the bare app. */
export const FRAMED_META_NAME = 'bendline-framed';
export const PHONE_FRAME_NAME = 'bendline-phone';
export const PANEL_API_PATH = '/_preview';
