export { TownChoices } from './TownChoices';
export { townLabel } from './townLabel';
export { TownPicker } from './TownPicker';
