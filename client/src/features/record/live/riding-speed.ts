/** Above this speed the rider is taken to be on the bike, not on foot. */
export const RIDING_SPEED_MPS = 15 / 3.6;
