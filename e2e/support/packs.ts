import type { Pack } from '../../client/src/api/schema';
import type { TestUser } from './users';

/** Creates a pack whose members have not accepted its disclosure yet. */
export async function createPack(
  owner: TestUser,
  members: TestUser[] = [],
  name = 'Canal Crew',
): Promise<Pack> {
  const pack = await owner.api.post('/packs', { body: { name, color: '#818cf8' } });
  for (const member of members) await member.api.post('/packs/join', { body: { code: pack.inviteCode } });
  return pack;
}

export async function setDefaultPack(user: TestUser, pack: Pack): Promise<void> {
  await user.api.put('/packs/{packId}/disclosure', { path: { packId: pack.id } });
  await user.api.patch('/me', { body: { defaultPackId: pack.id } });
}
