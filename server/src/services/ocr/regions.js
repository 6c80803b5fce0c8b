/**
 * A region is a rotated rectangle around a line of text: its centre (`x`, `y`), `width` along the
 * text, `height` across it, and the clockwise `angle` of the reading direction in radians.
 */

const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

const rotateVector = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

/** The position of `point` from the centre of `region`, along and across its text. */
const getOffset = (region, point) => {
  const { x, y } = rotateVector({ x: point.x - region.x, y: point.y - region.y }, -region.angle);
  return { along: x, across: y };
};

/** The inverse of getOffset. */
export const getPoint = (region, { along, across }) => {
  const { x, y } = rotateVector({ x: along, y: across }, region.angle);
  return { x: region.x + x, y: region.y + y };
};

const MIN_SIDEWAYS_ASPECT_RATIO = 1.5;

/** `corners` run clockwise from the top left. A tall rectangle is taken as sideways text. */
export const createRegion = ([topLeft, topRight, bottomRight, bottomLeft]) => {
  const [width, height] = [getDistance(topLeft, topRight), getDistance(topLeft, bottomLeft)];
  const isSideways = height >= width * MIN_SIDEWAYS_ASPECT_RATIO;
  const end = isSideways ? bottomLeft : topRight;
  return {
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    angle: Math.atan2(end.y - topLeft.y, end.x - topLeft.x),
  };
};

/** The corners, clockwise from the text's top left. A positive `shear` leans the sides right. */
export const getCorners = (region, shear = 0) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([alongSign, acrossSign]) => {
    const across = (acrossSign * region.height) / 2;
    return getPoint(region, { along: (alongSign * region.width) / 2 - across * shear, across });
  });

export const getAspectRatio = (region) => region.width / region.height;

export const reverseRegion = (region) => ({ ...region, angle: region.angle + Math.PI });

/** Reverses `region` if it reads away from the direction `angle`. */
export const alignRegion = (region, angle) =>
  Math.cos(region.angle - angle) < 0 ? reverseRegion(region) : region;

/** Whether two regions, from different detection passes, are around the same text. */
export const isSameLine = (first, second) => {
  const { along, across } = getOffset(first, second);
  return Math.abs(along) < first.height && Math.abs(across) < first.height / 3;
};

/** Whether `second` is text of the same size as `first`, directly after it or directly below it. */
export const isContinuation = (first, second) => {
  const height = (first.height + second.height) / 2;
  if (Math.abs(first.height - second.height) > height * 0.5) return false;
  const { along, across } = getOffset(first, second);
  const gap = along - (first.width + second.width) / 2;
  const isAfter =
    along > height / 2 && Math.abs(across) < height * 0.6 && Math.abs(gap) < height * 1.5;
  const isBelow = across > height * 0.5 && across < height * 1.6 && Math.abs(along) < height;
  return isAfter || isBelow;
};
