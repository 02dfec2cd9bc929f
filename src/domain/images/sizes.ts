export interface Size {
  width: number;
  height: number;
}

/** The largest size of the same shape that fits in the frame. */
export function fitted({ width, height }: Size, frame: Size): Size {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Shrinks to the given longest side, and never enlarges. */
export function capped(size: Size, longestSide: number): Size {
  const side = Math.min(longestSide, Math.max(size.width, size.height));
  return fitted(size, { width: side, height: side });
}
