export { StallFields } from './StallFields';
export { useStallForm } from './useStallForm';
