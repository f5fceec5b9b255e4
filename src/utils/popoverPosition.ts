// Positions a popover inside its bounds, clear of the element that it belongs to.
import { clamp } from 'es-toolkit/math/clamp';

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Moves `popover` by the shortest distance that puts it inside `bounds`. */
export function moveInside(popover: Rectangle, bounds: Rectangle): Rectangle {
  const width = Math.min(popover.width, bounds.width);
  const height = Math.min(popover.height, bounds.height);
  return {
    x: clamp(popover.x, bounds.x, bounds.x + bounds.width - width),
    y: clamp(popover.y, bounds.y, bounds.y + bounds.height - height),
    width,
    height,
  };
}

/** The parts of `bounds` below, above, to the right of and to the left of `subject`. */
export function listFreeAreas(bounds: Rectangle, subject: Rectangle): Rectangle[] {
  const [right, bottom] = [subject.x + subject.width, subject.y + subject.height];
  return [
    { ...bounds, y: bottom, height: bounds.y + bounds.height - bottom },
    { ...bounds, height: subject.y - bounds.y },
    { ...bounds, x: right, width: bounds.x + bounds.width - right },
    { ...bounds, width: subject.x - bounds.x },
  ];
}
