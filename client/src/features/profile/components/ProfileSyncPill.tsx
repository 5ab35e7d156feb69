import type { ProfileUpdate } from '../../../api/schema';
import { WaitingToSyncPill } from '../../offline/components/WaitingToSyncPill';

/** Shows while a change to one of `fields` waits for the network. */
export function ProfileSyncPill({ fields }: { fields: (keyof ProfileUpdate)[] }) {
  return (
    <WaitingToSyncPill
      matches={(edit) => edit.type === 'updateProfile' && fields.some((field) => field in edit.body)}
    />
  );
}
