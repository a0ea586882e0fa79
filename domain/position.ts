export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PositionFix extends Coordinates {
  accuracyM: number;
  /** Whether the phone reported the fix as coming from a mock provider. */
  mocked: boolean;
}
