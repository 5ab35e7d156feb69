import { type LinkableSource, linkableSourceValues, type SourceLink } from '../../src/api/schema';
import type { Routes } from '../support/FakeBackend';
import { buildSourceLink } from '../support/fixtures';
import { renderApp, type RenderAppOptions } from '../support/renderApp';

export const AUTHORIZATION_ROUTE = 'POST /sources/{source}/authorization';
export const LINK_ROUTE = 'PUT /sources/{source}/link';
export const UNLINK_ROUTE = 'DELETE /sources/{source}/link';
export const SYNC_ROUTE = 'POST /rides/import';

type LinkOverrides = Partial<Record<LinkableSource, Partial<SourceLink>>>;

/** Opens Connect Sources against a backend whose links follow the link and unlink requests. */
export function renderSources(overrides: LinkOverrides = {}, options: RenderAppOptions = {}) {
  const links = linkableSourceValues.map((source) => buildSourceLink({ source, ...overrides[source] }));
  const setStatus = (source: string | undefined, status: SourceLink['status']) =>
    Object.assign(links.find((link) => link.source === source) ?? {}, { status });
  const routes: Routes = {
    'GET /sources': links,
    [AUTHORIZATION_ROUTE]: { url: 'https://platform.test/authorize?state=state-1' },
    [LINK_ROUTE]: ({ path }) => setStatus(path.source, 'linked'),
    [UNLINK_ROUTE]: ({ path }) => void setStatus(path.source, 'unlinked'),
    ...options.routes,
  };
  return renderApp({ url: '/sources', ...options, routes });
}
