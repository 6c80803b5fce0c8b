import { TASK_STATUS_LABELS } from '@keyrail/domain/labels';
import { groupMemberTasks } from '@keyrail/domain/myTasks';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import GoToStockButton from '../../components/buttons/GoToStockButton.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import LoadingState from '../../components/feedback/LoadingState.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import SectionedList from '../../components/layout/SectionedList.js';
import TaskNoteSheet from '../../components/tasks/TaskNoteSheet.js';
import { SIZES } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useCurrentMember } from '../../hooks/useTeam.js';
import { useIsStockLoaded, useVehicles } from '../../hooks/useVehicles.js';
import TaskCard from './TaskCard.js';
import { useTaskAdvance } from './useTaskAdvance.js';

const SECTION_TITLES = { ...TASK_STATUS_LABELS, reserved: 'Reserved cars', done: 'Recently done' };

const buildSections = (vehicles, member, now) =>
  Object.entries(groupMemberTasks(vehicles, member, now)).map(([groupName, entries]) => ({
    title: SECTION_TITLES[groupName],
    items: entries.map(({ vehicle, task }) => ({ id: task.id, vehicle, task })),
  }));

const EmptyTaskList = () =>
  useIsStockLoaded() ? (
    <EmptyState
      icon="done-all"
      tone="green"
      title="Nothing is waiting for you"
      message="Tasks assigned to you show here, with unassigned ones in your trades."
    >
      <GoToStockButton />
    </EmptyState>
  ) : (
    <LoadingState message="Loading tasks" />
  );

const MyTasksScreen = () => {
  const vehicles = useVehicles();
  const member = useCurrentMember();
  const now = useNow();
  const { advanceTask, isReordering } = useTaskAdvance();
  const [noteTarget, setNoteTarget] = useState(null);
  const sections = useMemo(
    () => (member ? buildSections(vehicles, member, now) : []),
    [vehicles, member, now],
  );

  const renderTask = useCallback(
    ({ vehicle, task }) => (
      <TaskCard
        vehicle={vehicle}
        task={task}
        now={now}
        onAdvance={advanceTask}
        onEditNote={setNoteTarget}
      />
    ),
    [now, advanceTask],
  );

  return (
    <ScreenFrame title="My tasks">
      <View style={styles.column}>
        <SectionedList
          sections={sections}
          ListEmptyComponent={EmptyTaskList}
          renderItem={renderTask}
        />
        {/* Takes the touches. Changing the list's own pointerEvents would restyle every card. */}
        {isReordering && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
      {noteTarget && <TaskNoteSheet {...noteTarget} onClose={() => setNoteTarget(null)} />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.page },
});

export default MyTasksScreen;
