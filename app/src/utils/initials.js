/** The first characters of the first two words of `name`: "North Motors" gives "NM". */
export const getInitials = (name) =>
  (name.match(/[\p{L}\p{N}]\S*/gu) ?? [])
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter.toUpperCase())
    .join('');
