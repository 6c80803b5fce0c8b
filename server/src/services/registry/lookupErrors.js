import { createNotFoundError, KeyrailError } from '@keyrail/domain/errors';

const FAILURES = {
  refused: { status: 502, problem: 'The vehicle register refused the dealership’s access key' },
  unavailable: { status: 502, problem: 'The vehicle register is unavailable' },
  throttled: { status: 503, problem: 'The vehicle register is busy' },
  not_configured: { status: 503, problem: 'This lookup is not set up' },
  timeout: { status: 504, problem: 'The vehicle register took too long' },
};

export const createLookupError = (reason) => {
  const { status, problem } = FAILURES[reason];
  return new KeyrailError(status, `registry_${reason}`, `${problem} – enter details manually`);
};

export const createNoRecordError = () => createNotFoundError('No record – enter details manually');
