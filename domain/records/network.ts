import type { Principal, Role, Scope } from '../scope';
import type { KpiTargets } from './field';

export interface Workspace {
  id: string;
  code: string;
  name: string;
  timezone: string;
  fieldEnabled: boolean;
}

export interface StoredWorkspace extends Workspace {
  kpiTargets?: KpiTargets;
}

export interface Branch extends Scope {
  id: string;
  name: string;
  searchTerms: string[];
}

export interface PointOfSale extends Scope {
  id: string;
  branchId: string;
  posId: string;
  name: string;
  branchName: string;
  searchTerms: string[];
}

/** A slot whose `end` is not after its `start` runs past midnight. */
export interface WorkingSlot {
  /** 1 for Monday through 7 for Sunday. */
  weekday: number;
  start: string;
  end: string;
}

export interface User extends Scope {
  id: string;
  workspaceId: string;
  login: string;
  displayName: string;
  role: Role;
  branchName: string | null;
  posName: string | null;
  workingHours: WorkingSlot[];
  contactMasked: string;
  disabled: boolean;
  kpiTargets?: KpiTargets;
  searchTerms: string[];
}

export interface AuthorisedDevice extends Scope {
  id: string;
  userId: string;
  userName: string;
  deviceId: string;
  label: string;
  authorisedAt: Date;
  revoked: boolean;
}

/** Shares its id with the AuthorisedDevice that approval creates. */
export interface DeviceRequest extends Scope {
  id: string;
  userId: string;
  userName: string;
  deviceId: string;
  label: string;
  requestedAt: Date;
}

/** Who performs an operation, and from which device. */
export interface Actor extends Principal {
  userName: string;
  deviceId: string;
}

export interface Session extends Actor {
  id: string;
  timezone: string;
  createdAt: Date;
  expiresAt: Date;
  revoked: boolean;
}

export interface NetworkCollections {
  workspaces: StoredWorkspace;
  branches: Branch;
  pointsOfSale: PointOfSale;
  users: User;
  authorisedDevices: AuthorisedDevice;
  deviceRequests: DeviceRequest;
  sessions: Session;
}
