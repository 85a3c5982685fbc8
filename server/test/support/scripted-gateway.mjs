/** Hands over the gateway that scripted-gateway.ts has made for the server that is starting. */
export default () => globalThis.scriptedGateway;
