import type { Merchant } from '@vendor-wallet/contract';
import CrossIcon from 'lucide-static/icons/x.svg';
import { useState } from 'react';
import { View } from 'react-native';
import { useOwnMerchant } from '@/shared/queries/ownMerchant';
import { useChangeTrading } from '@/shared/queries/trading';
import { ChangeSubject } from '@/shared/queries/unseenFailures';
import { useOnline } from '@/shared/services/connectivity';
import { formatTime, onOneLine } from '@/shared/utils/time';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Button, ErrorBanner, IconButton, Text } from '@/view/elements';
import { EXTEND_MINUTES, shifted, useNearClosingTime } from './closing';
import { STALL } from './sections';

/** For the last minutes before the closing time. */
export function ClosingReminder() {
  const merchant = useOwnMerchant().data;
  const closingAt = useNearClosingTime(merchant);
  if (!merchant || !closingAt) return null;
  return (
    <ChangeSubject value={STALL}>
      <Reminder key={closingAt} {...{ merchant, closingAt }} />
    </ChangeSubject>
  );
}

function Reminder({ merchant, closingAt }: { merchant: Merchant; closingAt: string }) {
  const styles = useStyles();
  const online = useOnline();
  const change = useChangeTrading(merchant);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View style={styles.margin}>
      <ErrorBanner error={change.error} />
      <View style={styles.bar}>
        <View role="status" style={layout.fill}>
          <Text variant="action" color="warning">
            Closing at {onOneLine(formatTime(closingAt, merchant.timeZone))}
          </Text>
          {!online && <Text variant="caption">Extending needs a signal.</Text>}
        </View>
        <Button
          label={`+${EXTEND_MINUTES} min`}
          aria-label={`Stay open ${EXTEND_MINUTES} min longer`}
          size="small"
          disabled={!online}
          busy={!!change.sending}
          onPress={() => change.send({ openUntil: shifted(closingAt, EXTEND_MINUTES) })}
        />
        <IconButton
          icon={CrossIcon}
          label="Hide reminder"
          disabled={!!change.sending}
          onPress={() => setIsDismissed(true)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  margin: { ...layout.column, gap: space.dash, paddingVertical: space.dash },
  bar: {
    ...layout.row,
    gap: space.dash,
    padding: space.dash,
    paddingLeft: space.spoon,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
}));
