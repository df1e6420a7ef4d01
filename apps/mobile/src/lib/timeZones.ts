// The names in the IANA database's zone.tab. Hermes has no `Intl.supportedValuesOf`.
import timeZoneNames from './timeZoneNames.json';

/** Returns "Buenos Aires, America" for `America/Argentina/Buenos_Aires`, and "UTC" for `Etc/UTC`. */
export function formatTimeZone(timeZone: string): string {
  const [region, ...locations] = timeZone.replace(/_/g, ' ').split('/');
  const location = locations.at(-1) ?? timeZone;
  return locations.length === 0 || region === 'Etc' ? location : `${location}, ${region}`;
}

/** Returns picker options. `currentTimeZone` comes first, also when it is a legacy alias. */
export function listTimeZoneOptions(currentTimeZone = 'UTC'): { value: string; label: string }[] {
  const names = new Set([currentTimeZone, ...timeZoneNames]);
  return Array.from(names, (name) => ({ value: name, label: formatTimeZone(name) }));
}
