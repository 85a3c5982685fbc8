export const EXIT = { ok: 0, failed: 1, usage: 2, booksOff: 3, notConfirmed: 4 } as const;

export const EXIT_CODES_HELP = `
Exit codes:
  ${EXIT.ok}  done, or nothing to do
  ${EXIT.failed}  refused or failed
  ${EXIT.usage}  wrong usage
  ${EXIT.booksOff}  the audit found a fault
  ${EXIT.notConfirmed}  not confirmed, so nothing changed`;
