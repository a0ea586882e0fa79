import type { ReactElement } from 'react';
import { WEEKDAYS } from '../../../domain/calendar';
import { WorkingHoursCard } from '../../../src/components/profile';
import { DialogButton } from '../../../src/components/common';
import { useConsoleText } from '../../hooks';
import { Panel } from '../common';
import {
  buildDaySlot,
  WorkingHoursDialog,
  type WorkingHoursProps,
} from './WorkingHoursDialog';

export const DEFAULT_WORKING_HOURS = WEEKDAYS.slice(0, 6).map(buildDaySlot);

export function WorkingHoursPanel(props: WorkingHoursProps): ReactElement {
  const t = useConsoleText();
  return (
    <Panel
      title={props.title}
      actions={
        <DialogButton
          variant="link"
          label={t('console:member.editHours')}
          renderDialog={(close) => (
            <WorkingHoursDialog {...props} onDismiss={close} />
          )}
        />
      }
    >
      <WorkingHoursCard slots={props.slots} />
    </Panel>
  );
}
