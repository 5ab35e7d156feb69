import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { mapExport } from './export';
import { leaderboards } from './leaderboards';
import { map } from './map';
import { notifications } from './notifications';
import { offline } from './offline';
import { packs } from './packs';
import { profile } from './profile';
import { rides } from './rides';
import { sources } from './sources';

export const en = {
  auth,
  common,
  errors,
  export: mapExport,
  leaderboards,
  map,
  notifications,
  offline,
  packs,
  profile,
  rides,
  sources,
} as const;
