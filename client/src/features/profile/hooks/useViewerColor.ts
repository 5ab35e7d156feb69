import { NEUTRAL_COLOR } from '../../../theme/presetColors';
import { useProfile } from '../api/useProfile';

export function useViewerColor(): string {
  return useProfile().data?.color ?? NEUTRAL_COLOR;
}
