/** `01012345678` gives "010-1234-5678". */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(\d{3})(\d+)(\d{4})$/, '$1-$2-$3');
}
