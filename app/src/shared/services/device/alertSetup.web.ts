import type * as Phone from './alertSetup';
import { pageChime } from './pageChime.web';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'refused' } as const;

function onPermissionChange(listener: () => void) {
  const watch = new AbortController();
  navigator.permissions?.query({ name: 'notifications' }).then(
    status => status.addEventListener('change', listener, { signal: watch.signal }),
    // Not every browser can be asked this. Coming back to the page reads it again anyway.
    () => {},
  );
  return () => watch.abort();
}

export const alertSetup: typeof Phone.alertSetup = {
  platform: 'browser',

  read: async () => ({
    platform: 'browser',
    permission: 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unsupported',
    autoplay: pageChime.autoplay(),
  }),

  onChange(listener) {
    const undoings = [onPermissionChange(listener), pageChime.onChange(listener)];
    return () => undoings.forEach(undo => undo());
  },

  // A browser has no settings page that a site may open.
  open: async () => {},
};
