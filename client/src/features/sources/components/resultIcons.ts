import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import FileX from 'lucide-react-native/icons/file-x';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Ruler from 'lucide-react-native/icons/ruler';
import Signpost from 'lucide-react-native/icons/signpost';
import Weight from 'lucide-react-native/icons/weight';

import type { ImportResult } from '../../../api/schema';

export const RESULT_ICONS: Record<ImportResult, LucideIcon> = {
  imported: Check,
  invalid_format: FileX,
  limit_exceeded: Weight,
  not_cycling: Footprints,
  indoor: House,
  missing_track: MapPinOff,
  course_file: Signpost,
  distance_below_minimum: Ruler,
  speed_above_maximum: Car,
  future_start_time: CalendarClock,
  duplicate: Copy,
};
