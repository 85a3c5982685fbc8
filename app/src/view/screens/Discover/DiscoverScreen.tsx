import type { NearbyMerchant } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useNearbyMerchants } from '@/shared/queries/nearby';
import { usePosition } from '@/shared/queries/position';
import { useAppSelector } from '@/shared/redux/store';
import { useThrottled } from '@/shared/utils/useThrottled';
import { AwaitingData, PagedList, Placeholders, Screen } from '@/view/elements';
import { CartBar } from '@/view/features/Cart';
import { AreaControls } from './AreaControls';
import { MerchantCard } from './MerchantCard';
import { NoMerchants } from './NoMerchants';
import { ResultsHeading } from './ResultsHeading';
import { SearchField } from './SearchField';
import { TownNeeded } from './TownNeeded';

const renderMerchant = (merchant: NearbyMerchant) => <MerchantCard merchant={merchant} />;
const placeholder = <Placeholders shape="photo" count={3} />;

export function DiscoverScreen() {
  const area = useAppSelector(state => state.searchArea);
  const follow = !area.townName;
  const position = usePosition({ follow });
  const [typed, setTyped] = useState('');
  const text = useThrottled(typed.trim());
  const merchants = useNearbyMerchants(area, text);

  if (!area.center && position.fault) {
    return (
      <Screen title="Discover">
        <TownNeeded fault={position.fault} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Discover"
      scroll={false}
      hero={<SearchField value={typed} onChange={setTyped} />}
      footer={<CartBar />}
    >
      <PagedList
        query={merchants}
        subject={text}
        renderItem={renderMerchant}
        placeholder={placeholder}
        hero={<AreaControls positionFault={follow ? position.fault : null} />}
        header={<ResultsHeading merchants={merchants} />}
        empty={
          merchants.isPlaceholderData ? (
            <AwaitingData query={merchants} placeholder={placeholder} />
          ) : (
            <NoMerchants text={text} onText={setTyped} />
          )
        }
        onRefresh={follow ? position.refetch : undefined}
      />
    </Screen>
  );
}
