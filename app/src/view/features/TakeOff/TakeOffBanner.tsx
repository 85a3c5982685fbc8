import { StickyFooter } from '@/view/elements';
import { DoubtBanner } from './DoubtBanner';
import { useTakeOff } from './useTakeOff';

/** For a screen's footer. Sees a take-off through after its sheet has closed, or the app has restarted. */
export function TakeOffBanner() {
  const request = useTakeOff();
  if (request.phase !== 'checking' && request.phase !== 'unsent') return null;
  return (
    <StickyFooter>
      <DoubtBanner
        request={request}
        action={{ label: 'Dismiss', onPress: request.forgetFailure }}
      />
    </StickyFooter>
  );
}
