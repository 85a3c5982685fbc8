import FineIcon from 'lucide-static/icons/circle-check.svg';
import AdviceIcon from 'lucide-static/icons/info.svg';
import FaultIcon from 'lucide-static/icons/triangle-alert.svg';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/view/assets/styles';
import { Button, Icon, Text, type Action } from '@/view/elements';
import type { Check } from './checks';

const LOOKS = {
  fine: { icon: FineIcon, color: 'success', word: 'OK' },
  stops: { icon: FaultIcon, color: 'warning', word: 'Problem' },
  limits: { icon: FaultIcon, color: 'warning', word: 'Problem' },
  advice: { icon: AdviceIcon, color: 'muted', word: 'Advice' },
} as const;

export function CheckRow({ check, action }: { check: Check; action?: Action }) {
  const { icon, color, word } = LOOKS[check.state];
  return (
    <View role="listitem" style={styles.row}>
      <View accessible role="img" aria-label={word}>
        <Icon icon={icon} color={color} />
      </View>
      <View style={layout.fill}>
        <Text variant="label" color={color === 'warning' ? color : 'text'}>
          {check.title}
        </Text>
        {!!check.detail && (
          <Text variant="caption" color="muted">
            {check.detail}
          </Text>
        )}
      </View>
      {action && (
        <Button
          {...action}
          aria-label={`${action.label}: ${check.title}`}
          variant="quiet"
          size="small"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: space.dash } });
