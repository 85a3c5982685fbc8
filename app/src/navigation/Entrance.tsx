import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ServerConfig, useConfigQuery } from '@/shared/queries/config';
import { useMeQuery } from '@/shared/queries/me';
import { useAppSelector } from '@/shared/redux/store';
import { useConnectivityWatch } from '@/shared/services/connectivity';
import { resumeSignIn } from '@/shared/services/signIn';
import { useColors } from '@/view/assets/styles';
import { LaunchScreen } from '@/view/screens/Launch';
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

function useNavigationTheme() {
  const background = useColors().page;
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
}

/** Holds the screens back until what they take for granted is known: the user and the config. */
export function Entrance() {
  useConnectivityWatch();
  const resumed = useResumed();
  const stage = useAppSelector(state => state.session.stage);
  const me = useMeQuery(resumed && stage !== 'signedOut');
  const config = useConfigQuery(resumed);
  const theme = useNavigationTheme();

  if (!resumed) return <LaunchScreen />;
  if (stage === 'identifying') return <LaunchScreen awaiting={me} />;
  if (stage === 'member' && !config.data) return <LaunchScreen awaiting={config} />;

  return (
    <ServerConfig value={config.data}>
      {/* The key drops every screen and sheet at once on signing out, with no closing animation. */}
      <NavigationContainer key={stage} theme={theme} documentTitle={{ enabled: false }}>
        <PortalProvider>
          <RootStack />
        </PortalProvider>
      </NavigationContainer>
    </ServerConfig>
  );
}
