export { chooseRole } from './profile.ts';
export { accountModule } from './routes.ts';
export { changeStall, setUpStall } from './stall.ts';
