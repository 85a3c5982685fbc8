import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { useAppSelector } from '@/shared/redux/store';
import { useColors } from '@/view/assets/styles';
import { withdrawQuestion } from '@/view/elements';
import { followLink, linking, startingState } from './linking';
import type { StackParams } from './types';

function useNavigationTheme() {
  const background = useColors().page;
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
}

export function Navigation({ children }: PropsWithChildren) {
  const screens = useNavigationContainerRef<StackParams>();
  const [initialState] = useState(startingState);
  const link = useAppSelector(state => state.link.path);
  const topKey = useRef<string>(undefined);

  useEffect(() => followLink(screens), [link, screens]);

  function afterMove() {
    const { key } = screens.getCurrentRoute() ?? {};
    // Back or a link can take away the screen that a dialog asks about.
    if (key !== topKey.current) withdrawQuestion();
    topKey.current = key;
    followLink(screens);
  }

  return (
    <NavigationContainer
      ref={screens}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={initialState}
      onReady={afterMove}
      onStateChange={afterMove}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
