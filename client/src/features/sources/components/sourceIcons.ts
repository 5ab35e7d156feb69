import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import FileUp from 'lucide-react-native/icons/file-up';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';

import type { RideSource } from '../../../api/schema';

export const SOURCE_ICONS: Record<RideSource, LucideIcon> = {
  garmin: Watch,
  strava: Activity,
  wahoo: Gauge,
  health: HeartPulse,
  file: FileUp,
};
