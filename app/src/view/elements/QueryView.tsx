import type { UseQueryResult } from '@tanstack/react-query';
import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import NoSignalIcon from 'lucide-static/icons/cloud-off.svg';
import type { ReactNode } from 'react';
import { messageOf } from '@/shared/services/api';
import { useOnline } from '@/shared/services/connectivity';
import { Banner } from './Banner';
import { Notice } from './Notice';
import { Placeholders } from './Placeholders';

interface WaitingProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  placeholder?: ReactNode;
}

const retryOf = (query: WaitingProps['query']) => ({
  label: 'Try again',
  onPress: query.refetch,
  busy: query.isFetching,
});

/** What to show for a query that has no data: it is offline, has failed or is still loading. */
export function AwaitingData({ query, placeholder = <Placeholders /> }: WaitingProps) {
  const online = useOnline();
  if (!online) {
    return (
      <Notice
        icon={NoSignalIcon}
        tone="neutral"
        title="No connection"
        message="This will load by itself when the signal is back."
      />
    );
  }
  if (!query.error) return placeholder;
  return (
    <Notice
      icon={AlertIcon}
      tone="danger"
      title="This didn’t load"
      message={messageOf(query.error)}
      action={retryOf(query)}
    />
  );
}

interface Props<Data> extends WaitingProps {
  query: WaitingProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, cached or fresh, or else the reason that there is none. */
export function QueryView<Data>({ query, placeholder, children }: Props<Data>) {
  const online = useOnline();
  if (query.data === undefined) return <AwaitingData query={query} placeholder={placeholder} />;
  return (
    <>
      {online && !!query.error && (
        <Banner
          tone="warning"
          title="This may be out of date"
          message={messageOf(query.error)}
          action={retryOf(query)}
        />
      )}
      {children(query.data)}
    </>
  );
}
