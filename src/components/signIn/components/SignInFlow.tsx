import type { ReactElement } from 'react';
import type { LocalSession } from '../../../types/session';
import { useSignIn } from '../hooks/useSignIn';
import { CodeScreen } from './CodeScreen';
import { CredentialsScreen } from './CredentialsScreen';
import { DeviceRefusedScreen } from './DeviceRefusedScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import { WorkspaceScreen } from './WorkspaceScreen';

interface SignInFlowProps {
  hasSessionEnded: boolean;
  onSignedIn(session: LocalSession): Promise<void>;
}

export function SignInFlow({
  hasSessionEnded,
  onSignedIn,
}: SignInFlowProps): ReactElement {
  const { step, goToStep, submitWorkspace, requestCode, submitCode } =
    useSignIn(onSignedIn);

  if (step.name === 'workspace') {
    return (
      <WorkspaceScreen
        hasSessionEnded={hasSessionEnded}
        onSubmit={submitWorkspace}
      />
    );
  }
  if (step.name === 'credentials') {
    const { workspace } = step;
    return (
      <CredentialsScreen
        workspaceName={workspace.name}
        onBack={() => goToStep({ name: 'workspace' })}
        onSubmit={(credentials) => requestCode({ workspace, credentials })}
      />
    );
  }

  const { sentCode } = step;
  const { workspace } = sentCode;
  const stepProps = {
    workspaceName: workspace.name,
    onBack: () => goToStep({ name: 'credentials', workspace }),
  };
  switch (step.name) {
    case 'code':
      return (
        <CodeScreen
          key={sentCode.challengeId}
          {...stepProps}
          sentTo={sentCode.sentTo}
          onSubmit={(code) => submitCode(sentCode, code)}
          onResend={() => requestCode(sentCode)}
        />
      );
    case 'newPassword':
      return (
        <NewPasswordScreen
          {...stepProps}
          onSubmit={(newPassword) =>
            submitCode(sentCode, step.code, newPassword)
          }
        />
      );
    case 'deviceRefused':
      return (
        <DeviceRefusedScreen
          {...stepProps}
          deviceId={step.deviceId}
          onRetry={() => requestCode(sentCode)}
        />
      );
  }
}
