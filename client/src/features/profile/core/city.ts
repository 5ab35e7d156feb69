import type { City } from '../../../api/schema';

/** "Vestland, Norway"; only the country when the region is absent or repeats the city's name. */
export function formatCityRegion({ name, region, countryName }: City): string {
  return region === '' || region.includes(name) ? countryName : `${region}, ${countryName}`;
}

/** "Bergen, Norway" */
export function formatCityName({ name, countryName }: City): string {
  return `${name}, ${countryName}`;
}
