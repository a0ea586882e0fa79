import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { buildTaskPageQuery } from '../../../../domain/queries/field';
import type { Task } from '../../../../domain/records';
import { isSupervisor } from '../../../../domain/scope';
import {
  useFormatters,
  useIsOnline,
  usePagedRecords,
  useServices,
  useSession,
  useToast,
  useToday,
  useWrite,
} from '../../../hooks';
import { joinParts } from '../../../utils/text';
import {
  Chip,
  ChipRow,
  ChoiceRow,
  DialogButton,
  ErrorNotice,
  Pill,
  RecordList,
  Row,
  Screen,
  Stack,
} from '../../common';
import { TaskDialog } from './TaskDialog';

interface TaskItemProps {
  task: Task;
  isBusy: boolean;
  onToggle(): void;
}

function TaskItem({ task, isBusy, onToggle }: TaskItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatRelativeInstant } = useFormatters();
  const { today } = useToday();
  const isOnline = useIsOnline();
  const isOwn = task.assigneeId === useSession().actor.userId;
  const timing = task.doneAt
    ? t('field.doneAt', { time: formatRelativeInstant(task.doneAt) })
    : t('field.dueOn', { day: formatRelativeDay(task.dueDate) });
  return (
    <Stack testID="task">
      <Row>
        <Stack isFlexible>
          <ChoiceRow
            role="checkbox"
            label={task.title}
            description={joinParts(!isOwn && task.assigneeName, timing)}
            isChecked={task.done}
            isDisabled={!isOwn || !isOnline || isBusy}
            onPress={onToggle}
          />
        </Stack>
        {!task.done && task.dueDate < today && (
          <Pill label={t('field.overdue')} tone="danger" />
        )}
      </Row>
      <Divider />
    </Stack>
  );
}

export function TaskSection(): ReactElement {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { actor } = useSession();
  const showToast = useToast();
  const [showsDone, setShowsDone] = useState(false);
  const list = usePagedRecords(buildTaskPageQuery(actor, showsDone));
  const toggle = useWrite(
    async ({ id, done }: Task) => {
      await backend.setTaskDone({ id, done: !done, deviceId: actor.deviceId });
      showToast(
        t(done ? 'auditActions.task.reopen' : 'auditActions.task.complete')
      );
    },
    ['tasks', 'kpis']
  );

  const header = (
    <Stack gap="xs">
      <ChipRow>
        <Chip
          label={t('field.toDo')}
          isSelected={!showsDone}
          onPress={() => setShowsDone(false)}
        />
        <Chip
          label={t('field.done')}
          isSelected={showsDone}
          onPress={() => setShowsDone(true)}
        />
      </ChipRow>
      <ErrorNotice error={toggle.error} />
    </Stack>
  );
  const footer = isSupervisor(actor) && (
    <DialogButton
      icon="plus"
      label={t('field.createTask')}
      renderDialog={(closeDialog) => <TaskDialog onDismiss={closeDialog} />}
    />
  );
  return (
    <Screen hasOwnScroll footer={footer}>
      <RecordList
        list={list}
        empty={{
          icon: 'format-list-checks',
          title: t(showsDone ? 'field.noDoneTasks' : 'field.noTasks'),
        }}
        header={header}
        renderRecord={(task) => (
          <TaskItem
            task={task}
            isBusy={toggle.isPending}
            onToggle={() => toggle.mutate(task)}
          />
        )}
      />
    </Screen>
  );
}
