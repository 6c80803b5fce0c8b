import { TASK_TYPE_LABELS } from '@keyrail/domain/labels';

import Card from '../../components/display/Card.js';
import Text from '../../components/base/Text.js';
import BarLegend from './BarLegend.js';
import ReportFallback from './ReportFallback.js';
import StackedBars from './StackedBars.js';

const TaskTimesCard = ({ overview, onOpenGroup, style }) => {
  const { report } = overview;

  const buildRow = ({ type, waitingDays, workingDays }) => ({
    key: type,
    label: TASK_TYPE_LABELS[type],
    waiting: waitingDays,
    working: workingDays,
    valueText: `${(waitingDays + workingDays).toFixed(1)} d`,
    description: `${TASK_TYPE_LABELS[type]}: ${waitingDays.toFixed(1)} days waiting, ${workingDays.toFixed(1)} days working`,
    onPress: () => onOpenGroup({ group: 'task', type }),
  });

  return (
    <Card
      title="Where the time goes"
      accessory={<BarLegend waitingLabel="Waiting" workingLabel="Working" />}
      style={style}
    >
      {report?.readyCount > 0 ? (
        <>
          <StackedBars rows={report.taskTimes.map(buildRow)} />
          <Text variant="caption">Average days, on the cars that needed the task.</Text>
        </>
      ) : (
        <ReportFallback overview={overview} />
      )}
    </Card>
  );
};

export default TaskTimesCard;
