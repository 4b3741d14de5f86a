export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle with its origin at the top left. */
export interface Frame extends Size {
  left: number;
  top: number;
}
