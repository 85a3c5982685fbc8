export { DishRow } from './DishRow';
