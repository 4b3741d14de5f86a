import type { WriterOptions } from 'zxing-wasm/full';
import type { Frame, Point } from '../../src/modules/geometry/types';

/** The coordinate space of a label's elements. */
export const LABEL_SIZE = { width: 300, height: 180 };

/** `y` is the baseline. */
export interface TextElement extends Point {
  text: string;
  size: number;
  weight?: 'Regular' | 'Bold' | 'ExtraBold';
  align?: CanvasTextAlign;
  isStruck?: boolean;
}

interface CodeElement {
  payload: string;
  writerOptions: WriterOptions;
  frame: Frame;
}

export interface Sample {
  /** The colour of the packages on the shelf. */
  productColor: string;
  /** An area that is printed yellow, as offers are. */
  highlight?: Frame;
  texts: TextElement[];
  code?: CodeElement;
}
