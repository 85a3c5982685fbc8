import type { useNearbyMerchants } from '@/shared/queries/nearby';
import { useOnline } from '@/shared/services/connectivity';
import { counted } from '@/shared/utils/words';
import { Banner, ErrorBanner, SectionTitle, Text } from '@/view/elements';

/** Counts the merchants below, or says that they are not yet the answer to what was asked. */
export function ResultsHeading({
  merchants,
}: {
  merchants: ReturnType<typeof useNearbyMerchants>;
}) {
  const online = useOnline();
  const count = merchants.data?.pages.reduce((sum, page) => sum + page.items.length, 0);

  if (merchants.isRefetchError) {
    const retry = { label: 'Try again', onPress: merchants.refetch, busy: merchants.isFetching };
    return <ErrorBanner error={merchants.error} action={retry} />;
  }
  if (!count) return null;
  if (merchants.isPlaceholderData && !online) {
    return (
      <Banner
        tone="neutral"
        title="Your last results"
        message="The new search will run when the signal is back."
      />
    );
  }
  const found = merchants.hasNextPage ? `${count}+ vendors` : counted(count, 'vendor');
  return (
    <SectionTitle
      title={merchants.isPlaceholderData ? 'Searching…' : `${found} open`}
      trailing={
        <Text variant="caption" color="muted">
          Nearest first
        </Text>
      }
    />
  );
}
