import { describeEntry } from './kinds';

test.each([
  ['purchase', 'Taco Truck', 'B42', 'Order B42, Taco Truck'],
  ['purchase', 'Order B42 Café', 'B42', 'Order B42, Order B42 Café'],
  ['refund', 'Taco Truck, items taken off', 'B42', 'Order B42, Taco Truck, items taken off'],
  ['refund', 'Order B42, Taco Truck', 'B42', 'Order B42, Taco Truck'],
  ['refund', null, 'B42', 'Order B42'],
  ['sale', 'Order B42', 'B42', 'Order B42'],
  ['purchase', 'Taco Truck', undefined, 'Taco Truck'],
])('a %s with the memo “%s” and the number %s reads “%s”', (type, memo, orderNumber, subject) => {
  expect(describeEntry({ type, memo, orderNumber }).subject).toBe(subject);
});
