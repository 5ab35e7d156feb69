import { colorValues } from '../api/schema';
import { PRESET_COLORS } from './presetColors';

test('offers exactly the colours that the API accepts', () => {
  expect(Object.values(PRESET_COLORS)).toEqual(colorValues);
});
