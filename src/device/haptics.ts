export type HapticsAdapter = {
  /** Confirms a long-press or the start of a drag. */
  playTick: () => void;
};
