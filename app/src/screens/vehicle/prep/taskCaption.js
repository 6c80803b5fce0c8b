import { joinCaption } from '@keyrail/domain/formatting';
import { isTaskFinished } from '@keyrail/domain/tasks';
import { formatRelativeDay } from '@keyrail/domain/time';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

const STATUS_VERBS = { in_progress: 'started', done: 'done' };

const formatShortTime = (time, now) =>
  isSameDay(time, now) ? format(time, 'HH:mm') : formatRelativeDay(time, now);

/** Who finished a finished task, or who has an open one. Null for an imported task. */
const describePerson = (task, getMemberName) => {
  if (isTaskFinished(task)) return task.statusChangedBy && getMemberName(task.statusChangedBy);
  return task.assignee ? getMemberName(task.assignee) : 'Unassigned';
};

/** "Pat Prep · started 09:40". The narrow `layout` omits the verb, which the status implies. */
export const formatTaskCaption = (task, { getMemberName, now, layout }) => {
  const person = describePerson(task, getMemberName);
  const verb = STATUS_VERBS[task.status];
  if (!verb) return person;

  const time = formatShortTime(task.statusChangedAt, now);
  return joinCaption([person, layout === 'wide' ? `${verb} ${time}` : time]);
};
