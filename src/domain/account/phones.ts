/** An E.164 number as people read it. Those outside the mainland, Hong Kong, Macau and Taiwan stay whole. */
export function phoneText(phone: string): string {
  const groups = [
    /^(\+86)(\d{3})(\d{4})(\d{4})$/,
    /^(\+85[23])(\d{4})(\d{4})$/,
    /^(\+886)(\d{3})(\d{3})(\d{3})$/,
  ]
    .map((layout) => layout.exec(phone))
    .find(Boolean);
  return groups?.slice(1).join(' ') ?? phone;
}
