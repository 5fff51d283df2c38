import type { Agency, RouteInput } from '@home-care-clock/domain';

export type SettingsValues = Omit<Agency, 'id' | 'geofenceMeters'> & { geofenceMeters: string };

/** Reads `150`, `1,000` or `150 m`. Any other text, such as `12,5` or `500 ft`, is NaN. */
export function parseMeters(text: string): number {
  const match = /^(\d+|\d{1,3}(?:[, ]\d{3})+)\s*(?:m|meters?|metres?)?$/i.exec(text.trim());
  return Number(match?.[1]?.replace(/\D/g, ''));
}

export function getSettingsValues({ id: _id, ...settings }: Agency): SettingsValues {
  return { ...settings, geofenceMeters: String(settings.geofenceMeters) };
}

export function buildSettingsBody(values: SettingsValues): RouteInput<'updateAgency'>['body'] {
  return { ...values, geofenceMeters: parseMeters(values.geofenceMeters) };
}
