import { HIDDEN_RIDER_COLOR } from '../../../theme/presetColors';
import { useProfile } from '../api/useProfile';

export function useViewerColor(): string {
  return useProfile().data?.color ?? HIDDEN_RIDER_COLOR;
}
