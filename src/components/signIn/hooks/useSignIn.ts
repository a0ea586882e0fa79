import { useState } from 'react';
import type { ResolvedWorkspace } from '../../../../domain/api/signIn';
import { isRefusal } from '../../../../domain/refusal';
import { SESSION_LIFETIME_MS } from '../../../../domain/signInPolicy';
import { useLanguage, useServices } from '../../../hooks';
import type { LocalSession } from '../../../types/session';

export interface Credentials {
  login: string;
  password: string;
}

/** The credentials stay in memory so that a new code needs no retyping. */
export interface SentCode {
  workspace: ResolvedWorkspace;
  credentials: Credentials;
  challengeId: string;
  sentTo: string;
}

export type SignInStep =
  | { name: 'workspace' }
  | { name: 'credentials'; workspace: ResolvedWorkspace }
  | { name: 'code'; sentCode: SentCode }
  | { name: 'newPassword'; sentCode: SentCode; code: string }
  | { name: 'deviceRefused'; sentCode: SentCode; deviceId: string };

interface SignIn {
  step: SignInStep;
  goToStep(step: SignInStep): void;
  submitWorkspace(code: string): Promise<void>;
  requestCode(
    request: Pick<SentCode, 'workspace' | 'credentials'>
  ): Promise<void>;
  submitCode(
    sentCode: SentCode,
    code: string,
    newPassword?: string
  ): Promise<void>;
}

export function useSignIn(
  onSignedIn: (session: LocalSession) => Promise<void>
): SignIn {
  const { backend, device } = useServices();
  const language = useLanguage();
  const [step, goToStep] = useState<SignInStep>({ name: 'workspace' });

  return {
    step,
    goToStep,

    async submitWorkspace(code) {
      const workspace = await backend.callOperation('resolveWorkspace', {
        code,
      });
      goToStep({ name: 'credentials', workspace });
    },

    async requestCode({ workspace, credentials }) {
      const challenge = await backend.callOperation('verifyCredentials', {
        ...credentials,
        workspaceId: workspace.id,
        language,
      });
      const sentCode = { ...challenge, workspace, credentials };
      goToStep({ name: 'code', sentCode });
    },

    async submitCode(sentCode, code, newPassword) {
      const { challengeId, workspace } = sentCode;
      const identity = await device.getIdentity();
      const expiresAtMs = Date.now() + SESSION_LIFETIME_MS;
      try {
        const { token, ...session } = await backend.callOperation(
          'verifySecondFactor',
          { ...identity, challengeId, code, newPassword }
        );
        await backend.signIn(token);
        await onSignedIn({ ...session, workspace, expiresAtMs });
      } catch (error) {
        if (isRefusal(error, 'deviceNotAuthorised')) {
          goToStep({
            name: 'deviceRefused',
            sentCode,
            deviceId: identity.deviceId,
          });
        } else if (isRefusal(error, 'passwordChangeRequired')) {
          goToStep({ name: 'newPassword', sentCode, code });
        } else {
          throw error;
        }
      }
    },
  };
}
