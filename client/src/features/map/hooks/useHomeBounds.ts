import { useMemo } from 'react';

import type { Bounds } from '../../../ports/mapView';
import { useProfile } from '../../profile/api/useProfile';
import { frameNeighborhood, getCityCenter } from '../core/framing';

export function useHomeBounds(): Bounds | undefined {
  const homeCity = useProfile().data?.homeCity;
  return useMemo(() => homeCity && frameNeighborhood(getCityCenter(homeCity)), [homeCity]);
}
