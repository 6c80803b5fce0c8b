import { formatCount } from '@keyrail/domain/formatting';
import { View } from 'react-native';

import Text from '../../components/base/Text.js';
import Button from '../../components/buttons/Button.js';
import IconButton from '../../components/buttons/IconButton.js';
import Card from '../../components/display/Card.js';
import ListRow from '../../components/display/ListRow.js';
import TextField from '../../components/inputs/TextField.js';
import Row from '../../components/layout/Row.js';
import { useVehicles } from '../../hooks/useVehicles.js';

const swapWithPrevious = (items, index) => [
  ...items.slice(0, index - 1),
  items[index],
  items[index - 1],
  ...items.slice(index + 1),
];

const LocationsCard = ({ form: { values, errors, setValue, addLocation } }) => {
  const vehicles = useVehicles();
  const { locations, newLocation } = values;

  const countVehicles = (name) => vehicles.filter(({ location }) => location === name).length;
  const removeLocation = (name) =>
    setValue(
      'locations',
      locations.filter((location) => location !== name),
    );

  const renderLocation = (name, index) => (
    <ListRow
      key={name}
      icon="place"
      title={name}
      subtitle={formatCount(countVehicles(name), 'car')}
      trailing={
        <Row gap={0}>
          {index > 0 && (
            <IconButton
              icon="arrow-upward"
              label={`Move ${name} up`}
              onPress={() => setValue('locations', swapWithPrevious(locations, index))}
            />
          )}
          <IconButton icon="close" label={`Remove ${name}`} onPress={() => removeLocation(name)} />
        </Row>
      }
    />
  );

  return (
    <Card title="Locations">
      <Text variant="detail">
        The places that your team can say a car is. If you remove one, its cars keep it until they
        are moved.
      </Text>
      {locations.length > 0 && <View>{locations.map(renderLocation)}</View>}
      <TextField
        label="New location"
        placeholder="Such as Back row"
        value={newLocation}
        error={errors.locations}
        enterKeyHint="done"
        submitBehavior="submit"
        suffix={<Button label="Add" variant="text" size="small" onPress={addLocation} />}
        onChangeText={(text) => setValue('newLocation', text)}
        onSubmitEditing={addLocation}
      />
    </Card>
  );
};

export default LocationsCard;
