import type { NearbyMerchant } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useNearbyMerchants } from '@/shared/queries/nearby';
import { usePosition } from '@/shared/queries/position';
import { useAppSelector } from '@/shared/redux/store';
import { useThrottled } from '@/shared/utils/useThrottled';
import { AwaitingData, PagedList, Placeholders, Screen } from '@/view/elements';
import { CartBar } from '@/view/features/Cart';
import { AreaControls } from './AreaControls';
import { NoVendors } from './NoVendors';
import { ResultsHeading } from './ResultsHeading';
import { SearchField } from './SearchField';
import { TownNeeded } from './TownNeeded';
import { VendorCard } from './VendorCard';

const renderVendor = (vendor: NearbyMerchant) => <VendorCard vendor={vendor} />;
const placeholder = <Placeholders shape="photo" count={3} />;

export function DiscoverScreen() {
  const area = useAppSelector(state => state.searchArea);
  const follow = !area.townName;
  const position = usePosition({ follow });
  const [typed, setTyped] = useState('');
  const text = useThrottled(typed.trim());
  const vendors = useNearbyMerchants(area, text);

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
        query={vendors}
        subject={text}
        renderItem={renderVendor}
        placeholder={placeholder}
        hero={<AreaControls positionFault={follow ? position.fault : null} />}
        header={<ResultsHeading vendors={vendors} />}
        empty={
          vendors.isPlaceholderData ? (
            <AwaitingData query={vendors} placeholder={placeholder} />
          ) : (
            <NoVendors text={text} onText={setTyped} />
          )
        }
        onRefresh={follow ? position.refetch : undefined}
      />
    </Screen>
  );
}
