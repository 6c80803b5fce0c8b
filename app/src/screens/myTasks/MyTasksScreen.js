import { TASK_STATUS_LABELS } from '@keyrail/domain/labels';
import { groupMemberTasks } from '@keyrail/domain/myTasks';
import { useMemo, useState } from 'react';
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

const MyTasksScreen = () => {
  const vehicles = useVehicles();
  const member = useCurrentMember();
  const isStockLoaded = useIsStockLoaded();
  const now = useNow();
  const { advanceTask, isReordering } = useTaskAdvance();
  const [noteTarget, setNoteTarget] = useState(null);
  const sections = useMemo(
    () => (member ? buildSections(vehicles, member, now) : []),
    [vehicles, member, now],
  );

  const emptyState = isStockLoaded ? (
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

  return (
    <ScreenFrame title="My tasks">
      <View style={[styles.column, isReordering && styles.inactive]}>
        <SectionedList
          sections={sections}
          ListEmptyComponent={emptyState}
          renderItem={({ vehicle, task }) => (
            <TaskCard
              vehicle={vehicle}
              task={task}
              now={now}
              onAdvance={advanceTask}
              onEditNote={setNoteTarget}
            />
          )}
        />
      </View>
      {noteTarget && <TaskNoteSheet {...noteTarget} onClose={() => setNoteTarget(null)} />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.page },
  inactive: { pointerEvents: 'none' },
});

export default MyTasksScreen;
