import { DoubtBanner } from './DoubtBanner';
import { useTakeOff } from './useTakeOff';

/** Sees a take-off through after its sheet has closed, or the app has restarted. */
export function TakeOffBanner() {
  const request = useTakeOff();
  return (
    <DoubtBanner
      request={request}
      action={{ label: 'Dismiss', variant: 'quiet', onPress: request.forgetFailure }}
    />
  );
}
