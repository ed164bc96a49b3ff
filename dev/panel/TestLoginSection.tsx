export function TestLoginSection() {
  return null;
}
