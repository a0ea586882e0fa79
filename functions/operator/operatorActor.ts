import type { Actor } from '../../domain/records';

/** The service operator, as use cases and audit entries see them. */
export function buildOperatorActor(networkId: string): Actor {
  return {
    networkId,
    branchId: null,
    posId: null,
    userId: 'operator',
    userName: 'Guinzé',
    role: 'networkAdmin',
    deviceId: '',
  };
}
