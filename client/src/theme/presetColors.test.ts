import { colorValues } from '../api/schema';
import { presetColors } from './presetColors';

test('offers exactly the colours that the API accepts', () => {
  expect(Object.values(presetColors)).toEqual(colorValues);
});
