import { act, screen } from '@testing-library/react-native';

import { areBoundsIntersecting, getBoundsAround } from '../../src/features/map/core/bounds';
import { getCellCenter } from '../../src/features/map/core/cells';
import type { MapViewProps, Position } from '../../src/ports/mapView';
import { FakeMapView } from '../support/FakeMapView';
import { advanceTime } from '../support/renderApp';
import { getCellFills } from './overlayGeometry';

/** Returns the props of the topmost screen's map. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)?.props as MapViewProps;
}

/** Returns the colours that fill a cell's centre, lowest first and without their opacity. */
export function getCellColors(cellId: string): string[] {
  return getCellFills(getMapProps().overlays, cellId).map((color) => color.slice(0, 7));
}

export function isCameraOn(position: Position): boolean {
  return areBoundsIntersecting(getMapProps().cameraBounds, getBoundsAround(position, 0));
}

export async function pressCell(cellId: string): Promise<void> {
  act(() => getMapProps().onPress?.(getCellCenter(cellId)));
  await advanceTime();
}

export async function panToCell(cellId: string): Promise<void> {
  act(() => getMapProps().onViewportChange(getBoundsAround(getCellCenter(cellId), 5)));
  await advanceTime();
}
