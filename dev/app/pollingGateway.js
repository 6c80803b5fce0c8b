import { createFeedGateway } from '@keyrail/app/src/alerts/feedGateway.js';
import { selectAlertPreferences } from '@keyrail/app/src/store/inboxSlice.js';
import { selectUserId } from '@keyrail/app/src/store/sessionSlice.js';
import { selectStock } from '@keyrail/app/src/store/stockSlice.js';
import {
  selectActiveMembers,
  selectMemberNameGetter,
} from '@keyrail/app/src/store/teamSelectors.js';
import { listArrivalAlerts, listAssignmentAlerts } from '@keyrail/domain/alerts/changeAlerts';
import { listDueReminders } from '@keyrail/domain/alerts/reminders';
import { formatAlertBody } from '@keyrail/domain/alerts/messages';
import { findTask } from '@keyrail/domain/tasks';

/** A poll carries neither comments nor decisions, so these topics come from the server's feed. */
const FEED_TOPICS = ['approvals', 'mentions'];

const listChangeAlerts = (vehicle, knownVehicle, members) => {
  const isReassigned = ({ type, assignee }) =>
    !knownVehicle || findTask(knownVehicle, type).assignee !== assignee;
  const alerts = [
    ...(knownVehicle ? [] : listArrivalAlerts(vehicle, members)),
    ...vehicle.tasks.filter(isReassigned).flatMap((task) => listAssignmentAlerts(vehicle, task)),
  ];
  return alerts.map((alert) => ({ ...alert, revision: vehicle.revision }));
};

/** The id is the same in every tab and after a relaunch, so that each banner shows once. */
const toNotification = (alert, getMemberName) => ({
  ...alert,
  id: [alert.kind, alert.vehicleId, alert.subjectId, alert.revision].join('-'),
  body: formatAlertBody(alert, getMemberName(alert.actorId)),
});

/** A PushGateway that works out arrivals, assignments and key reminders from the polling loop. */
export const createPollingGateway = (engine) => {
  const { store, services } = engine;
  const feedGateway = createFeedGateway(engine);
  let receiveHandler = null;
  let knownStock = null;

  const listAlerts = (state) => {
    const members = selectActiveMembers(state);
    const now = engine.getServerTime();
    const { isLoaded, vehiclesById } = knownStock;
    return Object.values(selectStock(state).vehiclesById).flatMap((vehicle) => [
      ...(isLoaded ? listChangeAlerts(vehicle, vehiclesById[vehicle.id], members) : []),
      ...listDueReminders(vehicle, members, now),
    ]);
  };

  const handlePoll = () => {
    const state = store.getState();
    const { topics } = selectAlertPreferences(state);
    const notifications = listAlerts(state)
      .filter(({ topic }) => topics.includes(topic))
      .filter(({ recipientIds }) => recipientIds.includes(selectUserId(state)))
      .map((alert) => toNotification(alert, selectMemberNameGetter(state)));
    knownStock = selectStock(state);
    if (notifications.length > 0) receiveHandler(notifications).catch(services.reportError);
  };

  /** The app polls as it opens, which re-checks the reminders. */
  const register = () => {
    knownStock = selectStock(store.getState());
    const stopFunctions = [feedGateway.register(), engine.onSyncPage(handlePoll)];
    return () => stopFunctions.forEach((stop) => stop());
  };

  const onReceive = (handler) => {
    receiveHandler = handler;
    feedGateway.onReceive((notifications) =>
      handler(notifications.filter(({ topic }) => FEED_TOPICS.includes(topic))),
    );
  };

  return { register, onReceive, setTopics: feedGateway.setTopics };
};
