import { useNavigation } from '@react-navigation/native';
import HistoryIcon from 'lucide-static/icons/history.svg';
import { IconButton } from '@/view/elements';

export function PastOrdersButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={HistoryIcon}
      label="Past orders"
      variant="glass"
      onPress={() => navigation.navigate('PastOrders')}
    />
  );
}
