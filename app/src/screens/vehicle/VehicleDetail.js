import { memo } from 'react';

import ActionBar from './actions/ActionBar.js';
import VehiclePage from './VehiclePage.js';

/** The detail pane of the split view. It has no header, so its actions are in the page. */
const VehicleDetail = ({ vehicleId }) => (
  <VehiclePage vehicleId={vehicleId} renderActions={(vehicle) => <ActionBar vehicle={vehicle} />} />
);

export default memo(VehicleDetail);
