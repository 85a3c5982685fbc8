import { useIsFocused, useNavigation } from '@react-navigation/native';
import NoPinIcon from 'lucide-static/icons/map-pin-off.svg';
import { useEffect, useRef } from 'react';
import { Notice } from '@/view/elements';

/** Opens the town prompt once, and stays behind it for someone who goes back without a town. */
export function TownNeeded({ fault }: { fault: string }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // A reload or a link may have opened the prompt already.
  const hasAsked = useRef(navigation.getParent()?.getState().routes.at(-1)?.name === 'TownPrompt');

  useEffect(() => {
    if (!isFocused || hasAsked.current) return;
    hasAsked.current = true;
    navigation.navigate('TownPrompt');
  }, [isFocused, navigation]);

  return (
    <Notice
      icon={NoPinIcon}
      title="Choose a town to see who is open"
      message={fault}
      action={{ label: 'Choose a town', onPress: () => navigation.navigate('TownPrompt') }}
    />
  );
}
