import { formatVrm } from '@keyrail/domain/identifiers';

/** A vehicle's identifier as its plate shows it: "AB12 CDE", or the last six of a new car. */
export const formatPlateText = ({ vrm, lastSix }) => (vrm ? formatVrm(vrm) : lastSix);
