/** The browser build is served by the server that it talks to. */
export const serverUrl = window.location.origin;
