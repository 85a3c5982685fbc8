export { CoveredRefunds } from './CoveredRefunds';
export { useStatementMonths } from './useStatementMonths';
