import type { ComponentType } from 'react';
import { createHashRouter, useParams, type RouteObject } from 'react-router';
import type { PageDefinition } from './layout/pageTypes';
import { Workspace } from './layout/Workspace';
import { CrashPage, NotFoundPage } from './pages/FallbackPages';
import { OverviewPage } from './pages/overview/OverviewPage';
import { PAGES } from './pages/sections';
import { SessionGuard } from './session/SessionGuard';

function DetailRoute({
  Component,
}: {
  Component: ComponentType<{ id: string }>;
}) {
  const { id = '' } = useParams();
  return <Component key={id} id={id} />;
}

function createPageRoutes({
  path,
  Component,
  DetailComponent,
}: PageDefinition) {
  const routes: RouteObject[] = [{ path, Component }];
  if (DetailComponent) {
    routes.push({
      path: `${path}/:id`,
      element: <DetailRoute Component={DetailComponent} />,
    });
  }
  return routes;
}

/** A URL fragment keeps user ids and search text out of the host's logs. */
export const router = createHashRouter([
  {
    element: (
      <SessionGuard>
        <Workspace />
      </SessionGuard>
    ),
    children: [
      {
        ErrorBoundary: CrashPage,
        children: [
          { index: true, Component: OverviewPage },
          ...PAGES.flatMap(createPageRoutes),
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
]);
