import { dependencies } from '../../../package.json';
import { components } from './licences.json';

test('lists every dependency (run "npm run write:licences" after a change)', () => {
  expect(components.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
