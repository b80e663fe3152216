import { createArea, createBuilding } from '../../../../dev/snapshot.fake';
import { SearchIndex } from '../domain/SearchIndex';

const AREAS = [
  createArea({ id: 'marina', name: 'Dubai Marina', nameAr: 'مرسى دبي' }),
  createArea({ id: 'jvc', name: 'Jumeirah Village Circle', aliases: ['JVC'] }),
];

const BUILDINGS = [
  createBuilding({ areaId: 'marina', name: 'Princess Tower', nameAr: 'برج الأميرة' }),
  createBuilding({ areaId: 'marina', name: 'Le Rêve' }),
  createBuilding({ areaId: 'marina', name: 'Marina Gate One' }),
  createBuilding({ areaId: 'marina', name: 'Prince’s Court' }),
  createBuilding({ areaId: 'jvc', name: 'Bloom Tower 1', aliases: ['Garden Block'] }),
  createBuilding({ areaId: 'jvc', name: 'Bloom Tower 12' }),
  createBuilding({ areaId: 'jvc', name: 'Belgravia II' }),
  createBuilding({ areaId: 'jvc', name: 'Plaza 350' }),
  createBuilding({ areaId: 'jvc', name: null }),
];

const index = new SearchIndex(AREAS, BUILDINGS);

function findNames(query: string) {
  return index.search(query).buildings.map(building => building.name);
}

describe('SearchIndex', () => {
  it.each([
    ['a prefix', 'belg', 'Belgravia II'],
    ['any word order', 'tower princess', 'Princess Tower'],
    ['any letter case', 'PRINCESS', 'Princess Tower'],
    ['a name without its accent', 'reve', 'Le Rêve'],
    ['an accent that the name lacks', 'plazá', 'Plaza 350'],
    ['a name without its apostrophe', 'princes court', 'Prince’s Court'],
    ['an alias', 'garden', 'Bloom Tower 1'],
    ['a number word for a digit', 'tower one', 'Bloom Tower 1'],
    ['a digit for a number word', 'gate 1', 'Marina Gate One'],
    ['a digit for a Roman numeral', 'belgravia 2', 'Belgravia II'],
    ['a whole number only', 'bloom 1', 'Bloom Tower 1'],
    ['a number joined to its word', 'tower12', 'Bloom Tower 12'],
    ['an unfinished number', 'plaza 35', 'Plaza 350'],
    ['Arabic digits', 'bloom ١٢', 'Bloom Tower 12'],
    ['Arabic', 'برج الأميرة', 'Princess Tower'],
    ['Arabic without hamza, article or ta marbuta', 'اميره', 'Princess Tower'],
    ['a building word with an area word', 'tower marina', 'Princess Tower'],
    ['a wrong letter', 'belgrovia', 'Belgravia II'],
    ['a wrong first letter', 'velgravia', 'Belgravia II'],
    ['a missing letter', 'belgavia', 'Belgravia II'],
    ['an extra letter', 'bellgravia', 'Belgravia II'],
    ['swapped letters', 'marina gaet', 'Marina Gate One'],
  ])('finds a building by %s', (_description, query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  it("finds all of an area's buildings by its alias, unnamed ones included", () => {
    expect(findNames('jvc')).toHaveLength(5);
  });

  it('lists a building once when both its name and its area match', () => {
    expect(findNames('marina')).toHaveLength(4);
  });

  it.each(['marina', 'مرسى', 'marnia'])('finds the area itself by %p', query => {
    expect(index.search(query).areas).toEqual([AREAS[0]]);
  });

  it('allows no typo when something matches exactly', () => {
    expect(findNames('princess')).toEqual(['Princess Tower']);
  });

  it.each(['belgrovai', 'princess bloom', 'xyz', '.*', '  ', 'constructor'])('finds nothing for %p', query => {
    expect(index.search(query)).toEqual({ areas: [], buildings: [] });
  });
});
