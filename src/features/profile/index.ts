export function ProfileScreen(): null {
  return null;
}
export function DataSourcesScreen(): null {
  return null;
}
export function EstimateMethodScreen(): null {
  return null;
}
