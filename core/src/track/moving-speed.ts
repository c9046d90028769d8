/** An interval at this speed or more counts as moving time. */
export const MIN_MOVING_SPEED_MPS = 1;
