export const ZONE = 'Europe/Brussels';
/** Of the export's time, with which a `MsgId` ends. */
export const TIME_FORMAT = 'yyyyMMddHHmmss';

/** The message that carries each kind of transfer, and its names for the same things. */
export const MESSAGES = {
  payout: {
    namespace: 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09',
    root: 'CstmrCdtTrfInitn',
    transaction: 'CdtTrfTxInf',
  },
  debit: {
    namespace: 'urn:iso:std:iso:20022:tech:xsd:pain.008.001.08',
    root: 'CstmrDrctDbtInitn',
    transaction: 'DrctDbtTxInf',
  },
};
