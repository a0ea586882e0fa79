import { useTranslation } from 'react-i18next';
import { fieldSchemas } from '../../../../domain/api/field';
import type { PositionFix } from '../../../../domain/position';
import { isRefusal } from '../../../../domain/refusal';
import {
  useDraftForm,
  useOperation,
  useSession,
  useStackNavigation,
  useToast,
  type Form,
} from '../../../hooks';
import { usePositionReader } from './usePositionReader';

interface TicketFormValues {
  requestId: string;
  posId: string;
  title: string;
  description: string;
  /** The position itself is read at submission, so that no draft holds one. */
  attachesPosition: boolean;
}

export function useTicketForm(): Form<TicketFormValues> {
  const { t } = useTranslation();
  const { actor } = useSession();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const readPosition = usePositionReader();
  const createTicket = useOperation('createTicket', ['tickets']);

  async function readPositionIfWorking(): Promise<PositionFix | null> {
    try {
      return await readPosition();
    } catch (error) {
      if (isRefusal(error, 'outsideWorkingHours')) {
        return null;
      }
      throw error;
    }
  }

  return useDraftForm('ticketDraft', {
    initialValues: {
      posId: actor.posId ?? '',
      title: '',
      description: '',
      attachesPosition: false as boolean,
    },
    schema: fieldSchemas.createTicket,
    onSubmit: async ({ attachesPosition, ...ticket }) => {
      const position = attachesPosition ? await readPositionIfWorking() : null;
      const { hasPosition } = await createTicket.mutateAsync({
        ...ticket,
        position,
      });
      showToast(
        t(
          hasPosition ? 'field.ticketSaved' : 'field.ticketSavedWithoutPosition'
        )
      );
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
