import { createArea, createBuilding } from '../../../../dev/snapshot.fake';
import { createListingLinks } from '../domain/links';

const AREA = createArea({ portalAreaIds: { portalA: 'dubai/dubai-marina', portalB: '50' } });

it("uses the building's page where a portal has one, and otherwise the area's", () => {
  const building = createBuilding({ portalIds: { portalA: 'dubai/dubai-marina/test-tower', portalB: null } });

  expect(createListingLinks(building, AREA, 'RENT')).toEqual([
    {
      portal: 'portalA',
      scope: 'BUILDING',
      url: 'https://www.bayut.com/to-rent/apartments/dubai/dubai-marina/test-tower/',
    },
    { portal: 'portalB', scope: 'AREA', url: 'https://www.propertyfinder.ae/en/search?l=50&c=2' },
  ]);
});

it('links to sales in buy mode', () => {
  expect(createListingLinks(createBuilding(), AREA, 'BUY').map(link => link.url)).toEqual([
    'https://www.bayut.com/for-sale/apartments/dubai/dubai-marina/',
    'https://www.propertyfinder.ae/en/search?l=50&c=1',
  ]);
});

it('has no link when neither the building nor its area has an id', () => {
  expect(createListingLinks(createBuilding(), createArea(), 'RENT')).toEqual([]);
});

it('keeps ids as text inside the path and the query', () => {
  const building = createBuilding({ portalIds: { portalA: '/../a b?c#d/', portalB: '050&c=9' } });

  expect(createListingLinks(building, AREA, 'RENT').map(link => link.url)).toEqual([
    'https://www.bayut.com/to-rent/apartments/a%20b%3Fc%23d/',
    'https://www.propertyfinder.ae/en/search?l=050%26c%3D9&c=2',
  ]);
});
