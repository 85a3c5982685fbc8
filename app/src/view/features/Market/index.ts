export { useMarketLinks } from './useMarketLinks';
