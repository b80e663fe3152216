export function BuildingScreen(): null {
  return null;
}
