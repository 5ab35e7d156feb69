import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CellEntry, CellRanking } from '../../../api/schema';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/format';
import { NEUTRAL_COLOR } from '../../../theme/presetColors';
import type { Scope } from '../hooks/useScopes';

/** With a lead up to this, a rival needs at most two traversals. */
const MAX_AT_RISK_LEAD = 1;

interface CellStandingsProps {
  ranking: CellRanking;
  scope: Scope;
}

/** The owner's traversals minus the runner-up's, or undefined without a runner-up. */
function getLead({ topEntries: [first, second] }: CellRanking): number | undefined {
  return first && second && first.traversalCount - second.traversalCount;
}

export function CellStandings({ ranking, scope }: CellStandingsProps) {
  const { t } = useTranslation();
  const { topEntries, viewerTraversalCount } = ranking;
  const maxCount = topEntries[0]?.traversalCount ?? 1;
  const scopeName = scope.isPack ? scope.name : t('map.cell.you');
  const getName = (entry: CellEntry) =>
    entry.id === scope.id ? scopeName : (entry.displayName ?? scope.anonymizedName);

  return (
    <>
      <SectionHeader
        title={t('map.cell.traversalsTitle')}
        detail={getLead(ranking) === 0 ? t('map.cell.tieRule') : undefined}
      />
      <View role="list" className="gap-2.5 pb-1">
        {topEntries.map((entry, index) => (
          <StandingRow
            key={index}
            rank={index + 1}
            name={getName(entry)}
            color={entry.color}
            count={entry.traversalCount}
            maxCount={maxCount}
          />
        ))}
        {!topEntries.some((entry) => entry.id === scope.id) && (
          <StandingRow
            name={scopeName}
            color={scope.color}
            count={viewerTraversalCount}
            maxCount={maxCount}
          />
        )}
      </View>
      <Outlook ranking={ranking} />
    </>
  );
}

interface StandingRowProps {
  rank?: number;
  name: string;
  color: string | null;
  count: number;
  maxCount: number;
}

function StandingRow({ rank, name, color, count, maxCount }: StandingRowProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('map.cell.entry', { name, count })}
      className="flex-row items-center gap-3"
    >
      <Text variant="label" tone="muted" className="min-w-3">
        {rank ?? t('common.format.noValue')}
      </Text>
      <View className="flex-1 gap-1">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <ProgressBar label={name} progress={count / maxCount} color={color ?? NEUTRAL_COLOR} />
      </View>
      <Text variant="number" className="min-w-7 text-right">
        {formatNumber(count)}
      </Text>
    </View>
  );
}

/** What it takes to win the cell, or how safely it is held. */
function Outlook({ ranking }: { ranking: CellRanking }) {
  const { t } = useTranslation();
  const count = ranking.requiredTraversalCount;
  if (count > 0) {
    return (
      <Notice
        tone="accent"
        icon={Flag}
        title={ranking.owner ? t('map.cell.required', { count }) : t('map.cell.unridden')}
      />
    );
  }
  const lead = getLead(ranking);
  if (lead === undefined)
    return <Notice tone="accent" icon={ShieldCheck} title={t('map.cell.uncontested')} />;
  const isAtRisk = lead <= MAX_AT_RISK_LEAD;
  return (
    <Notice
      tone={isAtRisk ? 'warning' : 'accent'}
      icon={isAtRisk ? ShieldAlert : ShieldCheck}
      title={lead === 0 ? t('map.cell.tieLead') : t('map.cell.lead', { count: lead })}
    />
  );
}

export function CellStandingsSkeleton() {
  return (
    <>
      <Skeleton className="mt-2 h-4 w-28" />
      <Skeleton className="h-8" />
      <Skeleton className="h-8" />
      <Skeleton className="h-8" />
      <Skeleton className="h-control" />
    </>
  );
}
