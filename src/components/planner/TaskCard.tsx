import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Pressable, Text, View } from 'react-native';

import { Checkbox } from '@/components/shared/buttons/Checkbox';
import { Icon } from '@/components/shared/display/Icon';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { joinDetails } from '@/lib/core/formatting/text';
import { useIsOnline } from '@/lib/core/network';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { useTaskDone } from '@/lib/features/planner/mutations';
import {
  formatDueDate,
  isOverdue,
  type Task,
  TASK_KIND_LABELS,
} from '@/lib/features/planner/tasks';

import { ReminderLabel } from './ReminderLabel';

export function TaskCard({ task }: { task: Task }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const [done, setDone] = useTaskDone(task);
  const isTaskOverdue = isOverdue({ done, due: task.due }, now);

  return (
    <RowGroup>
      <View className="-ml-2.5 flex-row items-center gap-1">
        <Checkbox label={task.title} isChecked={done} onChange={setDone} disabled={!isOnline} />
        <Pressable
          role="button"
          accessibilityHint="Edits the task"
          onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
          className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
        >
          <View className="flex-1">
            <Text className={clsx('text-sm', isTaskOverdue ? 'text-danger' : 'text-muted')}>
              {joinDetails(
                isTaskOverdue && 'Overdue',
                formatDueDate(task.due, now),
                task.kind !== 'other' && TASK_KIND_LABELS[task.kind],
              )}
            </Text>
            <Text
              numberOfLines={2}
              className={clsx(
                'text-base font-semibold',
                done ? 'text-muted line-through' : 'text-foreground',
              )}
            >
              {task.title}
            </Text>
            {!done && <ReminderLabel reminderAt={task.reminderAt} now={now} />}
          </View>
          {task.kind === 'follow_up' && <Icon name="flag" size={18} color="warning" />}
        </Pressable>
      </View>
    </RowGroup>
  );
}
