/** One recognized line, in pixels of the deskewed receipt. */
export interface Fragment {
  text: string;
  left: number;
  right: number;
  /** Of the centre. */
  y: number;
  height: number;
  /** The rise per pixel that remains after deskewing. */
  slope: number;
}

/** The fragments of one printed row, from left to right. */
export type FragmentRow = Fragment[];
