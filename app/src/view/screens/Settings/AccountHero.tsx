import { View } from 'react-native';
import { useMe } from '@/shared/queries/me';
import { Hero, StatusPill, Text } from '@/view/elements';
import { useStyles } from './styles';

const initialsOf = (name: string) =>
  name
    .split(' ', 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

export function AccountHero() {
  const styles = useStyles();
  const { displayName, email, role } = useMe();
  return (
    <Hero>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="display" color="onFill" allowFontScaling={false}>
            {initialsOf(displayName)}
          </Text>
        </View>
        <View style={styles.names}>
          <Text variant="title" color="onNavy">
            {displayName}
          </Text>
          <Text variant="detail" color="onNavyMuted">
            {email}
          </Text>
          <StatusPill label={role === 'merchant' ? 'Merchant' : 'Consumer'} tone="info" />
        </View>
      </View>
    </Hero>
  );
}
