import type { Profile } from '../../../api/schema';
import type { Edit } from '../../offline/core/edit';

/** A new home city shows only after the refetch, since an edit holds just its id. */
export function applyProfileEdit(profile: Profile, edit: Edit): Profile {
  if (edit.type === 'updateProfile') {
    const {
      displayName = profile.displayName,
      color = profile.color,
      visibility = profile.visibility,
      defaultPackId = profile.defaultPackId,
      isCellTakenNotificationEnabled = profile.isCellTakenNotificationEnabled,
      isSundayReminderEnabled = profile.isSundayReminderEnabled,
      lastRecapWeekKey = profile.lastRecapWeekKey,
    } = edit.body;
    return {
      ...profile,
      displayName,
      color,
      visibility,
      defaultPackId: defaultPackId ?? undefined,
      isCellTakenNotificationEnabled,
      isSundayReminderEnabled,
      lastRecapWeekKey,
    };
  }

  const endsMembership =
    edit.type === 'deletePack' || (edit.type === 'removePackMember' && edit.userId === profile.id);
  return endsMembership && edit.packId === profile.defaultPackId
    ? { ...profile, defaultPackId: undefined }
    : profile;
}
