import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createRequestId,
  useAppServices,
  useInvalidation,
  useLanguage,
  useToast,
} from '../../hooks';
import type { StatementRequest } from '../../types/navigation';
import type { LocalDocument } from '../../types/services';

interface OpenStatement {
  statementId: string;
  document: LocalDocument;
}

interface StatementState {
  query: UseQueryResult<OpenStatement>;
  share: UseMutationResult<void, Error, OpenStatement>;
  save: UseMutationResult<void, Error, OpenStatement>;
}

export function useStatement(request: StatementRequest): StatementState {
  const { t } = useTranslation();
  const { backend, documents } = useAppServices();
  const language = useLanguage();
  const showToast = useToast();
  const invalidateCollections = useInvalidation();
  const shareRequestIdRef = useRef(createRequestId());

  const query = useQuery({
    queryKey: ['statementPdf', request, language],
    // Drawn again each time that the screen opens, and never while it is open.
    staleTime: 'static',
    gcTime: 0,
    queryFn: async () => {
      const { statementId, fileName, token } = await backend.callOperation(
        'openStatement',
        { ...request, language }
      );
      invalidateCollections(['statements']);
      const url = `${backend.functionsUrl}/statementPdf?token=${token}`;
      return {
        statementId,
        document: await documents.downloadPdf(url, fileName),
      };
    },
  });

  const share = useMutation({
    mutationFn: async ({ statementId, document }: OpenStatement) => {
      // Audited first, so that no statement is shared without an entry.
      await backend.callOperation('shareStatement', {
        statementId,
        requestId: shareRequestIdRef.current,
      });
      shareRequestIdRef.current = createRequestId();
      await documents.shareDocument(document);
    },
  });

  const save = useMutation({
    mutationFn: async ({ document }: OpenStatement) => {
      if (await documents.saveDocument(document)) {
        showToast(t('statements.saved'));
      }
    },
  });

  return { query, share, save };
}
