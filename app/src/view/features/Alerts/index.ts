export { AlertTestSheet, TEST_MY_ALERT } from './AlertTestSheet';
export { obstacleOf, type Check } from './checks';
export { ObstacleRow } from './ObstacleRow';
export { describeRing, describeSwitch, describeWait } from './reach';
