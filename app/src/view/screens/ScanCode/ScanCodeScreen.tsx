import { Screen } from '../../elements';

export function ScanCodeScreen() {
  return <Screen title="Scan code" />;
}
