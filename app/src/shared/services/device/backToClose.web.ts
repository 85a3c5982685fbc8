import type * as Phone from './backToClose';

declare const CloseWatcher: (new () => EventTarget & { destroy(): void }) | undefined;

/** Android's Back and a keyboard's Escape. A browser's own Back button still leaves the screen. */
export const backToClose: typeof Phone.backToClose = close => {
  if (typeof CloseWatcher === 'undefined') return () => {};
  const watcher = new CloseWatcher();
  watcher.addEventListener('close', close);
  return () => watcher.destroy();
};
