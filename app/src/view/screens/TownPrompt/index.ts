export { TownPromptScreen } from './TownPromptScreen';
