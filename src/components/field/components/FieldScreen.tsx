import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isSupervisor } from '../../../../domain/scope';
import { spacing } from '../../../App.styles';
import {
  useDetailSelection,
  useSession,
  useStackNavigation,
} from '../../../hooks';
import {
  Button,
  DialogButton,
  Screen,
  SegmentedControl,
  SplitView,
  Stack,
  TabHeader,
} from '../../common';
import { CheckInList } from './CheckInList';
import { IndicatorList } from './IndicatorList';
import { TaskDialog } from './TaskDialog';
import { TaskList } from './TaskList';
import { TicketDetail } from './TicketDetail';
import { TicketList } from './TicketList';

const SECTIONS = ['checkIn', 'tickets', 'tasks', 'indicators'] as const;
type Section = (typeof SECTIONS)[number];

export function FieldScreen(): ReactElement {
  const { t } = useTranslation();
  const { actor, scopeName } = useSession();
  const navigation = useStackNavigation();
  const [section, setSection] = useState<Section>('checkIn');
  const ticketSelection = useDetailSelection('tickets');
  const ticketId = ticketSelection.selectedId;

  const footers: Partial<Record<Section, ReactNode>> = {
    tickets: (
      <Button
        icon="plus"
        label={t('field.createTicket')}
        onPress={() => navigation.navigate('TicketForm')}
      />
    ),
    tasks: isSupervisor(actor) && (
      <DialogButton
        icon="plus"
        label={t('field.createTask')}
        renderDialog={(closeDialog) => <TaskDialog onDismiss={closeDialog} />}
      />
    ),
  };
  const screen = (
    <Screen
      hasOwnScroll
      header={<TabHeader title={t('field.title')} subtitle={scopeName} />}
      footer={footers[section]}
    >
      <Stack style={styles.sections}>
        <SegmentedControl<Section>
          options={SECTIONS.map((value) => ({
            value,
            label: t(`field.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      </Stack>
      {section === 'checkIn' && <CheckInList />}
      {section === 'tickets' && <TicketList {...ticketSelection} />}
      {section === 'tasks' && <TaskList />}
      {section === 'indicators' && <IndicatorList />}
    </Screen>
  );
  return section === 'tickets' ? (
    <SplitView
      detail={ticketId && <TicketDetail key={ticketId} id={ticketId} />}
    >
      {screen}
    </SplitView>
  ) : (
    screen
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
