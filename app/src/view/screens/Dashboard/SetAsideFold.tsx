import DownIcon from 'lucide-static/icons/chevron-down.svg';
import UpIcon from 'lucide-static/icons/chevron-up.svg';
import type { PropsWithChildren } from 'react';
import { Icon, Tappable, Text } from '@/view/elements';
import { useStyles } from './styles';

interface Props extends PropsWithChildren {
  count: number;
  isOpen: boolean;
  onToggle: () => void;
}

/** Holds the tickets that need nothing of the cook for now. */
export function SetAsideFold({ count, isOpen, onToggle, children }: Props) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <>
      <Tappable aria-expanded={isOpen} onPress={onToggle} style={styles.fold}>
        <Text variant="label" color="muted">
          Set aside · {count}
        </Text>
        <Icon icon={isOpen ? UpIcon : DownIcon} size={18} color="muted" />
      </Tappable>
      {children}
    </>
  );
}
