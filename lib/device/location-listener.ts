export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface LocationListener {
  /** Called once access is granted, which can take as long as the user does. */
  onStart: () => void;
  onPosition: (position: Position) => void;
  onFailure: (reason: "denied" | "unavailable") => void;
}
