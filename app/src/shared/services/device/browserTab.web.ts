import { useEffect } from 'react';
import type * as Phone from './browserTab';

export const useTabTitle: typeof Phone.useTabTitle = title => {
  useEffect(() => {
    if (title) document.title = title;
  }, [title]);
};

export const useAskBeforeUnload: typeof Phone.useAskBeforeUnload = shouldAsk => {
  useEffect(() => {
    if (!shouldAsk) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [shouldAsk]);
};
