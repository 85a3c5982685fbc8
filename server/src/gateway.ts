/** What `vendor-wallet/gateway` offers to someone who writes a payment gateway. */
export type * from './modules/topups/gateway/types.ts';
export { conformanceChecks } from './modules/topups/gateway/conformance/index.ts';
