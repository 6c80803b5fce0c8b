// A position in the feed has two revisions. The device holds every vehicle change up to
// `vehicleRevision`, and every other change up to `baseRevision`. While pages follow one another
// only `vehicleRevision` advances, so a vehicle archived between two pages is still reported.

const CURSOR_PATTERN = /^(\w+)-(\d{1,15})-(\d{1,15})$/;

export const formatCursor = (epoch, { vehicleRevision, baseRevision }) =>
  `${epoch}-${vehicleRevision}-${baseRevision}`;

/** The position that `cursor` names, or null when the device must load everything again. */
export const parseCursor = (cursor, feed) => {
  const match = CURSOR_PATTERN.exec(cursor);
  if (match?.[1] !== feed.epoch) return null;

  const vehicleRevision = Number(match[2]);
  const baseRevision = Number(match[3]);
  const isAheadOfServer = Math.max(vehicleRevision, baseRevision) > feed.revision;
  const hasAccessChanged = feed.accessRevision > baseRevision;
  return isAheadOfServer || hasAccessChanged ? null : { vehicleRevision, baseRevision };
};
