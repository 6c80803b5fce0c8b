export const IDENTIFIER_FIELDS = ['vrm', 'vin', 'lastSix'];

export const VRM_PATTERN = /^[A-Z0-9]{2,8}$/;
export const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
export const LAST_SIX_PATTERN = /^[A-Z0-9]{6}$/;

/** Each capture group is one space-separated group of a displayed registration mark. */
const VRM_DISPLAY_PATTERNS = [
  /^([A-Z]{2}\d{2})([A-Z]{3})$/, // current
  /^([A-Z]\d{1,3})([A-Z]{3})$/, // prefix
  /^([A-Z]{3})(\d{1,3}[A-Z])$/, // suffix
  /^([A-Z]{1,3})(\d{1,4})$/, // dateless and Northern Ireland
  /^(\d{1,4})([A-Z]{1,3})$/, // reversed dateless
  /^(\d{3})([DX])(\d{3})$/, // diplomatic
];

/** The stored form of a VRM, VIN or last six: upper case, without whitespace. */
export const normalizeIdentifier = (text) => text.replace(/\s+/g, '').toUpperCase();

export const normalizeKeyNumber = (text) => text.trim().toUpperCase();

export const getLastSix = (vin) => vin.slice(-6);

/** Inserts the spaces of a number plate. A mark in no UK layout is returned unchanged. */
export const formatVrm = (vrm) => {
  for (const pattern of VRM_DISPLAY_PATTERNS) {
    const match = pattern.exec(vrm);
    if (match) return match.slice(1).join(' ');
  }
  return vrm;
};

/** The identifier that names a vehicle in messages. */
export const getVehicleIdentifier = (vehicle) => vehicle.vrm ?? vehicle.lastSix;
