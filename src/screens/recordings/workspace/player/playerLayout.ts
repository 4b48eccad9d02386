/** The player is pinned, so its labels grow less than the transcript, which needs the room. */
export const MAX_PLAYER_FONT_SCALE = 1.3;

/** The compact player with the accuracy notice on two lines. */
export const COMPACT_PLAYER_HEIGHT = 100;
