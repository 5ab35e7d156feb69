import { expect, type Locator, type Page } from '@playwright/test';

import type { MapElement } from '../../client/dev/map/useMapLibre';
import { findCellId, getCellCenter } from '../../client/src/features/map/core/cells';

/** Closer than the smallest cell in any test's viewport. */
const SAMPLE_SPACING_PX = 6;

/** Returns the topmost screen's map, once its camera has stopped and everything is drawn. */
export async function waitForMap(page: Page): Promise<Locator> {
  const locator = page.getByTestId('map').filter({ visible: true }).last();
  await expect
    .poll(() =>
      locator.evaluate(({ map }: MapElement) => map.loaded() && !map.isMoving() && map.getZoom() > 2),
    )
    .toBe(true);
  return locator;
}

/** Returns the colour, without opacity, of the lowest fill that the map renders at each cell's centre. */
export async function readCellColors(page: Page, cellIds: string[]): Promise<(string | undefined)[]> {
  const locator = await waitForMap(page);
  return locator.evaluate(
    ({ map }: MapElement, centers) =>
      centers.map(({ latitude, longitude }) => {
        const fills = map.queryRenderedFeatures(map.project([longitude, latitude]), { layers: ['fills'] });
        const [lowestFill] = fills.map((fill) => fill.properties).sort((a, b) => a.zIndex - b.zIndex);
        return lowestFill?.fillColor.slice(0, 7);
      }),
    cellIds.map(getCellCenter),
  );
}

/** Lists the cells on screen that the map fills with `color`, sorted by id. */
export async function listPaintedCellIds(page: Page, color: string): Promise<string[]> {
  const locator = await waitForMap(page);
  const positions = await locator.evaluate(({ map, clientWidth, clientHeight }: MapElement, spacing) => {
    const listOffsets = (length: number) =>
      Array.from({ length: length / spacing }, (_, index) => index * spacing);
    return listOffsets(clientWidth).flatMap((x) =>
      listOffsets(clientHeight).map((y) => map.unproject([x, y]).toArray()),
    );
  }, SAMPLE_SPACING_PX);
  const cellIds = [
    ...new Set(positions.flatMap(([longitude, latitude]) => findCellId({ latitude, longitude }) ?? [])),
  ];
  const colors = await readCellColors(page, cellIds);
  return cellIds.filter((_, index) => colors[index] === color).sort();
}

/** Lists the UTM zones whose grid lines the map renders. */
export async function listGridZones(page: Page): Promise<number[]> {
  const locator = await waitForMap(page);
  const keys = await locator.evaluate(({ map }: MapElement) =>
    map.queryRenderedFeatures({ layers: ['strokes'] }).map((stroke) => String(stroke.properties.key)),
  );
  const zones = keys.filter((key) => key.startsWith('grid/')).map((key) => Number(key.split('/')[1]));
  return [...new Set(zones)].sort();
}

/** Taps the centre of a cell on screen, and returns its sheet. */
export async function tapCell(page: Page, cellId: string): Promise<Locator> {
  const locator = await waitForMap(page);
  const { x, y } = await locator.evaluate(
    ({ map }: MapElement, { latitude, longitude }) => map.project([longitude, latitude]),
    getCellCenter(cellId),
  );
  await locator.tap({ position: { x, y } });
  return page.getByRole('dialog', { name: `Square ${cellId}` });
}
