import { type PersonChanges, routes } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import type { ContractFamily, ContractUser } from './contract-server';

export function getTree({ familyId, owner }: ContractFamily, user: ContractUser = owner) {
  return user.callRoute(routes.getTree, { params: { familyId } });
}

export function createPerson(
  { familyId, owner }: ContractFamily,
  body: PersonChanges & { id?: string },
) {
  return owner.callRoute(routes.createPerson, {
    params: { familyId },
    body: { id: randomUUID(), displayName: 'Ada', ...body },
  });
}

export function updatePerson(
  family: ContractFamily,
  personId: string,
  body: PersonChanges,
  user = family.owner,
) {
  const params = { familyId: family.familyId, personId };
  return user.callRoute(routes.updatePerson, { params, body: { version: 1, ...body } });
}
