import { parseBuildingLink } from '../navigation/buildingLinks';

describe('parseBuildingLink', () => {
  it.each([
    'https://burjlens.example/b/way-123',
    'https://burjlens.example/b/way-123/?lang=ar',
    'burjlens://b/way-123',
  ])('finds the building in %s', url => {
    expect(parseBuildingLink(url)).toBe('way-123');
  });

  it.each(['https://burjlens.example/terms', 'burjlens://b/', 'com.burjlens.app:/oauth2redirect?state=/b/way-1'])(
    'ignores %s',
    url => {
      expect(parseBuildingLink(url)).toBeNull();
    },
  );
});
