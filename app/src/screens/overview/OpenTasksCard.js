import { formatNumber } from '@keyrail/domain/formatting';
import { TASK_STATUS_LABELS } from '@keyrail/domain/labels';
import { countOpenTasksByAssignee } from '@keyrail/domain/overview/stockFigures';

import Card from '../../components/display/Card.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import { useMemberNames } from '../../hooks/useTeam.js';
import BarLegend from './BarLegend.js';
import StackedBars from './StackedBars.js';

const OpenTasksCard = ({ overview, onOpenGroup, style }) => {
  const getMemberName = useMemberNames();

  const buildRow = ({ assignee, todoCount, inProgressCount }) => {
    const label = assignee === null ? 'Unassigned' : getMemberName(assignee);
    return {
      key: assignee ?? label,
      label,
      waiting: todoCount,
      working: inProgressCount,
      valueText: formatNumber(todoCount + inProgressCount),
      description: `${label}: ${todoCount} to do, ${inProgressCount} in progress`,
      onPress: () => onOpenGroup({ group: 'person', member: assignee ?? undefined }),
    };
  };
  const rows = countOpenTasksByAssignee(overview.vehicles).map(buildRow);

  return (
    <Card
      title="Open tasks by person"
      accessory={
        <BarLegend
          waitingLabel={TASK_STATUS_LABELS.todo}
          workingLabel={TASK_STATUS_LABELS.in_progress}
        />
      }
      style={style}
    >
      {rows.length > 0 ? (
        <StackedBars rows={rows} />
      ) : (
        <EmptyState icon="done-all" tone="green" title="No open tasks" />
      )}
    </Card>
  );
};

export default OpenTasksCard;
