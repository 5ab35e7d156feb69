export type PositionResult =
  | { status: 'found'; lat: number; lon: number }
  | { status: 'denied' }
  /** Location services are off or gave no fix in time. */
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for the permission if needed, so call it on a tap. */
  requestPosition(): Promise<PositionResult>;
}
