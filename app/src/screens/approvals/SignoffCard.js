import { View } from 'react-native';

import Button from '../../components/buttons/Button.js';
import Notice from '../../components/feedback/Notice.js';
import { useVehicleDetails } from '../../hooks/useVehicleDetails.js';
import DecisionCard from './DecisionCard.js';
import TaskOutcome from './TaskOutcome.js';
import VehicleLink from './VehicleLink.js';

const SignoffCard = ({ approval, onReject }) => {
  const vehicle = approval.target;
  const { photos, error, retry } = useVehicleDetails(vehicle.id);

  return (
    <DecisionCard approval={approval} permission="decideSignoff" onReject={onReject}>
      <VehicleLink vehicle={vehicle} />
      <View>
        {vehicle.tasks.map((task) => (
          <TaskOutcome
            key={task.id}
            task={task}
            photos={photos.filter(({ taskId }) => taskId === task.id)}
          />
        ))}
      </View>
      {error && vehicle.photoCount > 0 && (
        <Notice type="neutral" icon="hide-image" message="This car’s photos couldn’t be loaded.">
          <Button label="Try again" variant="outline" size="small" onPress={retry} />
        </Notice>
      )}
    </DecisionCard>
  );
};

export default SignoffCard;
