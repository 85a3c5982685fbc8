import { useNavigation } from '@react-navigation/native';
import MissingIcon from 'lucide-static/icons/search-x.svg';
import { Notice, Screen } from '@/view/elements';

interface Props {
  /** What was asked for, such as "Order". */
  subject: string;
  title: string;
  message: string;
}

/** Stands in for a screen whose address names something that is not there, or not this person's. */
export function MissingScreen({ subject, ...words }: Props) {
  const navigation = useNavigation();
  const action = { label: 'Go back', onPress: navigation.goBack };
  return (
    <Screen title={subject}>
      <Notice icon={MissingIcon} tone="neutral" action={action} {...words} />
    </Screen>
  );
}

export const MissingOrder = () => (
  <MissingScreen
    subject="Order"
    title="This order isn’t in your account"
    message="If you have another account, sign in to that one and open the link again."
  />
);
