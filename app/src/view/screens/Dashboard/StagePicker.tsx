import { View } from 'react-native';
import { Tappable, Text } from '@/view/elements';
import type { Stage } from './stages';
import { useStyles } from './styles';

interface Props {
  stages: Stage[];
  value: Stage['status'];
  onChange: (status: Stage['status']) => void;
}

/** Continues the header with every stage's count, so that none is out of sight on a phone. */
export function StagePicker({ stages, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Stage" style={styles.tiles}>
        {stages.map(({ status, name, orders }) => {
          const selected = status === value;
          const isCalling = status === 'placed' && orders.length > 0 && !selected;
          return (
            <Tappable
              key={status}
              role="radio"
              aria-label={`${name}, ${orders.length}`}
              aria-checked={selected}
              onPress={() => onChange(status)}
              style={[
                styles.tile,
                selected && styles.selectedTile,
                isCalling && styles.callingTile,
              ]}
            >
              <Text
                variant="title"
                color={isCalling ? 'gold' : 'onNavy'}
                maxFontSizeMultiplier={1.3}
              >
                {orders.length}
              </Text>
              <Text variant="label" color="onNavy" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
