export { DraftBanner } from './DraftBanner';
export { useDraft } from './useDraft';
