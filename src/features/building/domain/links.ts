import type { Area, Building } from '../../catalog';
import type { PriceMode } from '../../settings';

const PORTALS = ['portalA', 'portalB'] as const;

export type Portal = (typeof PORTALS)[number];

export interface ListingLink {
  portal: Portal;
  scope: 'BUILDING' | 'AREA';
  url: string;
}

/** Drops dot segments, which a browser would resolve out of the listings directory. */
function encodePath(path: string): string {
  return path
    .split('/')
    .filter(segment => !/^\.*$/.test(segment))
    .map(encodeURIComponent)
    .join('/');
}

function createListingUrl(portal: Portal, portalId: string, priceMode: PriceMode): string {
  const isRent = priceMode === 'RENT';
  return portal === 'portalA'
    ? `https://www.bayut.com/${isRent ? 'to-rent' : 'for-sale'}/apartments/${encodePath(portalId)}/`
    : `https://www.propertyfinder.ae/en/search?l=${encodeURIComponent(portalId)}&c=${isRent ? 2 : 1}`;
}

/** For each portal, the building's page, otherwise its area's. A portal with neither is left out. */
export function createListingLinks(building: Building, area: Area | undefined, priceMode: PriceMode): ListingLink[] {
  return PORTALS.flatMap(portal => {
    const buildingPortalId = building.portalIds[portal];
    const portalId = buildingPortalId || area?.portalAreaIds[portal];
    const scope = buildingPortalId ? 'BUILDING' : 'AREA';
    return portalId ? [{ portal, scope, url: createListingUrl(portal, portalId, priceMode) }] : [];
  });
}

export function createShareUrl(baseUrl: string, buildingId: string): string {
  return `${baseUrl}/b/${encodeURIComponent(buildingId)}`;
}
