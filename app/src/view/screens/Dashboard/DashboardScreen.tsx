import { useStall } from '../../../shared/queries/merchant';
import { QueryView, Screen } from '../../elements';
import { OpenSwitch } from './OpenSwitch';

export function DashboardScreen() {
  return (
    <Screen title="Dashboard">
      <QueryView query={useStall()}>{stall => <OpenSwitch stall={stall} />}</QueryView>
    </Screen>
  );
}
