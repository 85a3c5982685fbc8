/** What only a browser's tab has. On a phone these do nothing. */

export function useTabTitle(_title: string | undefined) {}

/** Has the browser ask before the page is reloaded, closed or left for another site. */
export function useAskBeforeUnload(_shouldAsk: boolean) {}
