import { useNavigation } from '@react-navigation/native';
import { isOnWorkingList, type Order } from '@vendor-wallet/contract';
import ScanIcon from 'lucide-static/icons/scan-line.svg';
import { useOnline } from '@/shared/services/connectivity';
import { counted } from '@/shared/utils/words';
import { FloatingBar } from '@/view/elements';
import { isCollectable } from '@/view/features/HandOver';

/** A QR names its order, so one button under the thumb serves every customer at the counter. */
export function ScanBar({ orders }: { orders: Order[] }) {
  const navigation = useNavigation();
  const collectable = orders.filter(isCollectable);
  const readyCount = collectable.filter(isOnWorkingList).length;
  if (!useOnline() || collectable.length === 0) return null;
  return (
    <FloatingBar
      icon={ScanIcon}
      label="Scan any code"
      detail={
        readyCount > 0
          ? `${counted(readyCount, 'order')} ready`
          : `${counted(collectable.length, 'order')} set aside`
      }
      onPress={() => navigation.navigate('ScanCode')}
    />
  );
}
