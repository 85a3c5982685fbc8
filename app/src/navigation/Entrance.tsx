import { PortalProvider } from '@gorhom/portal';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ServerConfig, useConfigQuery } from '@/shared/queries/config';
import { useMeQuery } from '@/shared/queries/me';
import { useAppSelector } from '@/shared/redux/store';
import { useConnectivityWatch } from '@/shared/services/connectivity';
import { resumeSignIn } from '@/shared/services/signIn';
import { LaunchScreen } from '@/view/screens/Launch';
import { Navigation } from './Navigation';
import { RootStack } from './RootStack';

/** True once the saved state, the saved answers and the tokens have been read from the device. */
function useResumed() {
  const stateRestored = useAppSelector(state => state.restored);
  const restored = !useIsRestoring() && stateRestored;
  const [resumed, setResumed] = useState(false);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    if (restored) resumeSignIn().then(() => setResumed(true), showBoundary);
  }, [restored, showBoundary]);
  return resumed;
}

/** Holds the screens back until what they take for granted is known: the user and the config. */
export function Entrance() {
  useConnectivityWatch();
  const resumed = useResumed();
  const stage = useAppSelector(state => state.session.stage);
  const me = useMeQuery(resumed && stage !== 'signedOut');
  const config = useConfigQuery(resumed);

  if (!resumed) return <LaunchScreen />;
  if (stage === 'identifying') return <LaunchScreen awaiting={me} />;
  if (stage === 'member' && !config.data) return <LaunchScreen awaiting={config} />;

  return (
    <ServerConfig value={config.data}>
      {/* The key drops every screen and sheet at once on signing out, with no closing animation. */}
      <Navigation key={stage}>
        <PortalProvider>
          <RootStack />
        </PortalProvider>
      </Navigation>
    </ServerConfig>
  );
}
