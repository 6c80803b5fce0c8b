/** How each alert topic appears in Settings and in the inbox. */
export const TOPIC_APPEARANCES = {
  arrivals: {
    title: 'Arrivals',
    subtitle: 'A car is checked in',
    icon: 'directions-car',
    tone: 'amber',
  },
  task_assigned: {
    title: 'Task assigned',
    subtitle: 'Someone gives you a task',
    icon: 'checklist',
    tone: 'blue',
  },
  key_reminders: {
    title: 'Key reminders',
    subtitle: 'A car has no key number, or you still have a key',
    icon: 'vpn-key',
    tone: 'rose',
  },
  approvals: {
    title: 'Approvals',
    subtitle: 'Requests for you to decide, and answers to yours',
    icon: 'verified',
    tone: 'green',
  },
  mentions: {
    title: 'Mentions',
    subtitle: 'Someone @mentions you',
    icon: 'alternate-email',
    tone: 'blue',
  },
};
