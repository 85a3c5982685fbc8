export { MenuItemFormScreen } from './MenuItemFormScreen';
