export { ProfileFields } from './ProfileFields';
export { useProfileForm } from './useProfileForm';
