export { bankReferenceOf } from '@vendor-wallet/contract';
