import { View } from 'react-native';

import Card from '../../../components/display/Card.js';
import PrepProgress from '../../../components/vehicle/PrepProgress.js';
import SignoffPanel from './SignoffPanel.js';
import TaskRow from './TaskRow.js';

/** `layout` is 'narrow' or 'wide'. */
const PrepCard = ({ vehicle, photos, layout }) => (
  <Card title="Prep" accessory={<PrepProgress prepDone={vehicle.prepDone} />}>
    <View>
      {vehicle.tasks.map((task) => (
        <TaskRow
          key={task.id}
          vehicle={vehicle}
          task={task}
          photos={photos.filter(({ taskId }) => taskId === task.id)}
          layout={layout}
        />
      ))}
    </View>
    <SignoffPanel vehicle={vehicle} />
  </Card>
);

export default PrepCard;
