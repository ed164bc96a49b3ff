export function LeagueSection() {
  return null;
}
