import type { useNearbyMerchants } from '@/shared/queries/nearby';
import { useOnline } from '@/shared/services/connectivity';
import { counted } from '@/shared/utils/words';
import { Banner, ErrorBanner, SectionTitle, Text } from '@/view/elements';

/** Counts the vendors below, or says that they are not yet the answer to what was asked. */
export function ResultsHeading({ vendors }: { vendors: ReturnType<typeof useNearbyMerchants> }) {
  const online = useOnline();
  const count = vendors.data?.pages.reduce((sum, page) => sum + page.items.length, 0);

  if (vendors.isRefetchError) {
    const retry = { label: 'Try again', onPress: vendors.refetch, busy: vendors.isFetching };
    return <ErrorBanner error={vendors.error} action={retry} />;
  }
  if (!count) return null;
  if (vendors.isPlaceholderData && !online) {
    return (
      <Banner
        tone="neutral"
        title="Your last results"
        message="The new search will run when the signal is back."
      />
    );
  }
  const found = vendors.hasNextPage ? `${count}+ vendors` : counted(count, 'vendor');
  return (
    <SectionTitle
      title={vendors.isPlaceholderData ? 'Searching…' : `${found} open`}
      trailing={
        <Text variant="caption" color="muted">
          Nearest first
        </Text>
      }
    />
  );
}
