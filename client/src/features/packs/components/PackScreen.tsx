import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { useRoutePack } from '../hooks/useRoutePack';
import { DefaultPackSwitch } from './DefaultPackSwitch';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { PackFallback } from './PackFallback';
import { PackHeading } from './PackHeading';
import { PackMapCard } from './PackMapCard';
import { PackMenu } from './PackMenu';

export function PackScreen() {
  const { query, pack } = useRoutePack();
  if (!pack) return <PackFallback query={query} />;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader fallbackHref="/packs" action={<PackMenu pack={pack} />} />}
    >
      <MemberList pack={pack}>
        <PackHeading pack={pack} />
        <PackMapCard pack={pack} />
        <InviteCard pack={pack} />
        <DefaultPackSwitch pack={pack} />
      </MemberList>
      <OfflineBar />
    </Screen>
  );
}
