import { useTranslation } from 'react-i18next';

import { useViewerId } from '../../../store/SessionContext';
import { usePacks } from '../../packs/api/usePacks';
import { useProfile } from '../../profile/api/useProfile';
import { useViewerColor } from '../../profile/hooks/useViewerColor';
import { ME_SCOPE, PACK_ID_PATTERN } from '../core/mapRequest';

/** The viewer or one of their packs, as the subject of a map. */
export interface Scope {
  /** The API's `scope` parameter. */
  value: string;
  /** What a picker calls it. */
  label: string;
  isPack: boolean;
  /** False for a user who has no rides yet. */
  canHaveCells: boolean;
  /** The user's or pack's id, as a cell's owner has it. */
  id: string;
  name: string;
  color: string;
  /** Stands for a rival whose name the server withholds. */
  anonymizedName: string;
}

/** Lists the viewer's scopes. The selected one falls back to the viewer, as after leaving a pack. */
export function useScopes(selectedValue: string): { scopes: Scope[]; scope: Scope } {
  const { t } = useTranslation();
  const id = useViewerId();
  const color = useViewerColor();
  const { displayName = '', stats } = useProfile().data ?? {};
  const { data: packs = [] } = usePacks();
  const viewerScope = {
    value: ME_SCOPE,
    label: t('map.scope.me'),
    isPack: false,
    canHaveCells: Boolean(stats?.rides),
    id,
    name: displayName,
    color,
    anonymizedName: t('map.hiddenRider'),
  };
  // A pack that is still waiting to be created has a placeholder id and no map.
  const packScopes = packs
    .filter((pack) => PACK_ID_PATTERN.test(pack.id))
    .map((pack) => ({
      ...pack,
      value: pack.id,
      label: pack.name,
      isPack: true,
      canHaveCells: true,
      anonymizedName: t('map.hiddenPack'),
    }));
  return {
    scopes: [viewerScope, ...packScopes],
    scope: packScopes.find((scope) => scope.value === selectedValue) ?? viewerScope,
  };
}
