import { formatMileage } from '@keyrail/domain/formatting';

import { formatPlateText } from '../../utils/plateText.js';

const TEXT_BUILDERS = {
  membership: ({ target: { displayName } }) => ({
    name: `Request from ${displayName}`,
    approved: `${displayName} has joined the team`,
    rejected: `Request from ${displayName} rejected`,
    rejectionTitle: `Reject ${displayName}?`,
    rejectionLabel: 'Reject request',
    reasonHint: 'They’ll see this, and can ask again.',
  }),
  prep_signoff: ({ target }) => ({
    name: `Sign-off for ${formatPlateText(target)}`,
    approved: `${formatPlateText(target)} is signed off`,
    rejected: `${formatPlateText(target)} is back with the prep team`,
    rejectionTitle: `Reject sign-off for ${formatPlateText(target)}?`,
    rejectionLabel: 'Reject sign-off',
    reasonHint: 'The team will see this on the car.',
  }),
  mileage_correction: ({ target, mileage }) => ({
    name: `Mileage correction for ${formatPlateText(target)}`,
    approved: `${formatPlateText(target)} now shows ${formatMileage(mileage)}`,
    rejected: `${formatPlateText(target)} stays at ${formatMileage(target.mileage)}`,
    rejectionTitle: `Reject the correction to ${formatPlateText(target)}?`,
    rejectionLabel: 'Reject correction',
    reasonHint: 'This goes in the car’s history.',
  }),
};

/** The wording for an approval's kind. `approved` and `rejected` confirm a decision. */
export const getApprovalTexts = (approval) => TEXT_BUILDERS[approval.kind](approval);
