import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { OnlineContext, useServices } from '../../hooks';

export function ConnectionProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { backend, device } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  const [isServerReachable, setIsServerReachable] = useState(true);

  useEffect(() => device.watchConnectivity(setIsConnected), [device]);
  useEffect(
    () =>
      backend.watchOutcomes((outcome) =>
        setIsServerReachable(outcome !== 'unreachable')
      ),
    [backend]
  );

  return (
    <OnlineContext value={isConnected && isServerReachable}>
      {children}
    </OnlineContext>
  );
}
