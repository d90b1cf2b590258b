export interface Haptics {
  /** For tab changes and reordering. */
  playSelection: () => void;
  /** For likes and the shutter. */
  playLightImpact: () => void;
  playSuccess: () => void;
  playError: () => void;
}
