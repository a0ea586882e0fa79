import { randomBytes, randomUUID } from 'node:crypto';
import { buildContact } from '../../domain/administration/contact';
import type { Payload } from '../../domain/api';
import { administrationSchemas } from '../../domain/api/administration';
import type { Affiliation, Workspace } from '../../domain/records';
import { parseInput } from '../../domain/validation';
import { openAffiliation } from '../../functions/administration/affiliations/openAffiliation';
import { createBranch } from '../../functions/administration/branches/createBranch';
import { createPointOfSale } from '../../functions/administration/branches/createPointOfSale';
import { authoriseDevice } from '../../functions/administration/devices/authoriseDevice';
import { createMember } from '../../functions/administration/members/createMember';
import { createWorkspace } from '../../functions/operator/createWorkspace';
import { buildOperatorActor } from '../../functions/operator/operatorActor';
import { requireRecord } from '../../functions/services/database';
import { getAccountId } from '../../functions/signIn/identifiers';
import { formatDeviceId } from '../../src/services/deviceIdentity';
import type { EmulatorContext } from '../stack/emulatorContext';
import { getStandInSecret, type TestLogin } from '../stack/types';
import { createSession, type CreatedSession } from './sessions';

/** A signed-in member: use it as a use case's actor, or to sign in again. */
export type Member = CreatedSession & TestLogin;

type MemberOptions = Partial<Omit<Payload<'createMember'>, 'contact'>> &
  Pick<Payload<'createMember'>, 'role' | 'displayName'> & { address?: string };

type AffiliationOptions = Partial<Payload<'openAffiliation'>>;

/** Sets a network up through the real use cases, for the sample data and the tests. */
export class NetworkBuilder {
  readonly context: EmulatorContext;
  readonly workspace: Workspace;

  private constructor(context: EmulatorContext, workspace: Workspace) {
    this.context = context;
    this.workspace = workspace;
  }

  static async create(
    context: EmulatorContext,
    workspace: Omit<Workspace, 'id'>
  ): Promise<NetworkBuilder> {
    return new NetworkBuilder(
      context,
      await createWorkspace(context, workspace)
    );
  }

  async addBranch(name: string): Promise<string> {
    const input = { requestId: randomUUID(), name };
    return (await createBranch(this.context, this.operator, input)).branchId;
  }

  async addPointOfSale(branchId: string, name: string): Promise<string> {
    const input = { requestId: randomUUID(), branchId, name };
    return (await createPointOfSale(this.context, this.operator, input)).posId;
  }

  addDevice(userId: string, deviceId: string, label: string): Promise<void> {
    return authoriseDevice(this.context, this.operator, {
      userId,
      deviceId,
      label,
    });
  }

  /** Creates a member who has a final password, a device and a session. */
  async addMember({
    login = randomUUID(),
    password = randomUUID(),
    address = `${randomUUID()}@guinze.test`,
    ...options
  }: MemberOptions): Promise<Member> {
    const { context, workspace } = this;
    const input = parseInput(administrationSchemas.createMember, {
      requestId: randomUUID(),
      login,
      password,
      contact: buildContact(address),
      workingHours: [],
      ...options,
    });
    const { userId } = await createMember(context, this.operator, input);
    const deviceId = formatDeviceId(randomBytes(6).toString('hex'));
    const [session] = await Promise.all([
      createSession(context, workspace, userId, deviceId),
      this.addDevice(userId, deviceId, 'Tecno Spark'),
      context.database
        .getReference('accounts', getAccountId(workspace.id, input.login))
        .update({ passwordTemporary: false }),
    ]);
    return {
      ...session,
      deviceSecret: getStandInSecret(deviceId),
      workspace: workspace.code,
      name: input.displayName,
      login,
      password,
      address,
    };
  }

  async addAffiliation(
    agent: { userId: string },
    options: AffiliationOptions
  ): Promise<Affiliation> {
    const input = parseInput(administrationSchemas.openAffiliation, {
      requestId: randomUUID(),
      userId: agent.userId,
      ...options,
    });
    const { affiliationId } = await openAffiliation(
      this.context,
      this.operator,
      input
    );
    return this.getAffiliation(affiliationId);
  }

  async getAffiliation(id: string): Promise<Affiliation> {
    return requireRecord(
      await this.context.database.getReference('affiliations', id).get()
    );
  }

  private get operator() {
    return buildOperatorActor(this.workspace.id);
  }
}
