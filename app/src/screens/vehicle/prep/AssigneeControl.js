import { joinCaption } from '@keyrail/domain/formatting';
import { ROLE_LABELS, TASK_TYPE_LABELS } from '@keyrail/domain/labels';
import { isSelfAssignment } from '@keyrail/domain/tasks';
import { useState } from 'react';

import Button from '../../../components/buttons/Button.js';
import Avatar from '../../../components/display/Avatar.js';
import OptionPicker from '../../../components/overlays/OptionPicker.js';
import { useActiveMembers, useCurrentMember, usePermission } from '../../../hooks/useTeam.js';
import { useTaskUpdate } from './useTaskUpdate.js';

const UNASSIGNED_OPTION = {
  value: null,
  label: 'Unassigned',
  subtitle: 'Anyone in this trade can take it',
  icon: 'groups',
};

const buildMemberOption = ({ id, displayName, role, trades }) => ({
  value: id,
  label: displayName,
  subtitle: joinCaption([ROLE_LABELS[role], ...trades.map((trade) => TASK_TYPE_LABELS[trade])]),
  leading: <Avatar name={displayName} size={36} />,
});

/** Members whose trades include `taskType` come first. */
const listAssigneeOptions = (members, taskType) => {
  const hasTrade = ({ trades }) => trades.includes(taskType);
  const otherMembers = members.filter((member) => !hasTrade(member));
  return [
    UNASSIGNED_OPTION,
    ...[...members.filter(hasTrade), ...otherMembers].map(buildMemberOption),
  ];
};

const AssigneePicker = ({ task, onAssign }) => {
  const members = useActiveMembers();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Button
        label={task.assignee ? 'Reassign' : 'Assign'}
        icon="person-outline"
        variant="outline"
        size="small"
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionPicker
        visible={isPickerOpen}
        title={`Assign ${TASK_TYPE_LABELS[task.type]}`}
        options={listAssigneeOptions(members, task.type)}
        value={task.assignee}
        onSelect={(assignee) => assignee !== task.assignee && onAssign(assignee)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};

/** Sales and above choose anyone. Prep staff take an unassigned task, or hand back their own. */
const AssigneeControl = ({ task }) => {
  const member = useCurrentMember();
  const { isAllowed, denialReason } = usePermission('assignTask');
  const updateTask = useTaskUpdate(task);
  const assignTask = (assignee) => updateTask({ assignee });
  if (isAllowed) return <AssigneePicker task={task} onAssign={assignTask} />;

  const isOwnTask = task.assignee === member.id;
  const nextAssignee = isOwnTask ? null : member.id;

  return (
    <Button
      label={isOwnTask ? 'Hand back' : 'Take task'}
      icon="person-outline"
      variant="outline"
      size="small"
      disabledReason={isSelfAssignment(task, nextAssignee, member.id) ? null : denialReason}
      onPress={() => assignTask(nextAssignee)}
    />
  );
};

export default AssigneeControl;
