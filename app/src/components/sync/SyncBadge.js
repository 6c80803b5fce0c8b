import Badge from '../display/Badge.js';

const APPEARANCES = {
  unsent: { label: 'Not sent yet', tone: 'grey', icon: 'cloud-upload' },
  refused: { label: 'Needs attention', tone: 'amber', icon: 'sync-problem' },
};

/** Marks a vehicle that has changes on this device only. Renders nothing for any other. */
const SyncBadge = ({ vehicle: { syncState } }) =>
  syncState ? <Badge {...APPEARANCES[syncState]} /> : null;

export default SyncBadge;
