import { useWorkspace } from '../../hooks/useTeam.js';
import OptionPicker from '../overlays/OptionPicker.js';

/** The workspace's locations, followed by `extraOptions`. Other props go to OptionPicker. */
const LocationPicker = ({ vehicle, extraOptions = [], ...pickerProps }) => {
  const locations = useWorkspace()?.locations ?? [];
  const options = locations.map((location) => ({
    value: location,
    label: location,
    icon: 'place',
  }));

  return (
    <OptionPicker
      options={[...options, ...extraOptions]}
      value={vehicle.location}
      {...pickerProps}
    />
  );
};

export default LocationPicker;
